import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const ACCENT = '#0A58CF';
const ID = 'app.vehicleexpenselog';

const TEXTS = {
  en: {
    name: 'Vehicle Expense Log',
    camera: 'The camera takes photos of your vehicles and receipts.',
    photos: 'You can attach photos of your vehicles and receipts.',
  },
  de: {
    name: 'Fahrzeugkosten',
    camera: 'Mit der Kamera fotografierst du Fahrzeuge und Belege.',
    photos: 'Du kannst Fotos deiner Fahrzeuge und Belege anhängen.',
  },
};

const localised = ({
  name,
  camera,
  photos,
}: typeof TEXTS.en): Record<string, Record<string, string>> => ({
  ios: {
    CFBundleDisplayName: name,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
  },
  android: { app_name: name },
});

const accessed = (
  category: string,
  reason: string,
): { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] } => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const config: ExpoConfig = {
  name: TEXTS.en.name,
  slug: 'vehicle-expense-log',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: localised(TEXTS.en), de: localised(TEXTS.de) },
  ios: {
    bundleIdentifier: ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        accessed('FileTimestamp', 'C617.1'),
        accessed('DiskSpace', 'E174.1'),
        accessed('UserDefaults', 'CA92.1'),
        accessed('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: ID,
    versionCode: 1,
    // No upload to the cloud. From Android 12 on, a transfer from phone to phone is not affected.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['INTERNET', 'SYSTEM_ALERT_WINDOW', 'RECORD_AUDIO'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  plugins: [
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/notification.png', color: ACCENT },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission: TEXTS.en.camera,
        photosPermission: TEXTS.en.photos,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: ACCENT,
        dark: { backgroundColor: '#0B0D10' },
      },
    ],
    './plugins/withAndroidPrivacy.js',
  ],
};

export default config;
