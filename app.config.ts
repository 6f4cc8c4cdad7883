import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Meal Planner',
  slug: 'meal-planner',
  version: '0.1.0',
  scheme: 'mealplanner',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-localization', 'expo-secure-store'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
