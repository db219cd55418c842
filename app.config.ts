import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vehicle Expense Log',
  slug: 'vehicle-expense-log',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.vehicleexpenselog', supportsTablet: true },
  android: { package: 'app.vehicleexpenselog' },
  web: { output: 'single' },
  plugins: [['expo-localization', { supportedLocales: ['de', 'en'] }]],
};

export default config;
