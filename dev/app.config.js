const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: production } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Native builds come from the root project, so its plugins and native settings are left out.
module.exports = {
  name: production.name,
  slug: production.slug,
  scheme: production.scheme,
  version: production.version,
  orientation: production.orientation,
  userInterfaceStyle: production.userInterfaceStyle,
  web: { output: 'single', favicon: path.join('..', production.web.favicon) },
  experiments: { ...production.experiments, typedRoutes: false },
};
