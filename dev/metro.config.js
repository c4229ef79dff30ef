const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this project root.
config.watchFolders.push(
  ...['src', 'assets', 'modules'].map((directory) => path.join(__dirname, '..', directory)),
);
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
