import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tallyshelf',
  slug: 'tallyshelf',
  scheme: 'tallyshelf',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
