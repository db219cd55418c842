import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Vehicle Expense Log',
  slug: 'vehicle-expense-log',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.vehicleexpenselog', supportsTablet: true },
  // Android would otherwise upload the log to the cloud.
  android: { package: 'app.vehicleexpenselog', allowBackup: false },
  web: { output: 'single' },
  plugins: [['expo-localization', { supportedLocales: ['de', 'en'] }]],
};

export default config;
