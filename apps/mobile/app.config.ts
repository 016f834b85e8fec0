import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.rentalcompanion.mobile';
const BRAND_COLOR = '#096B66';

// A development build talks to a developer's machine over HTTP. Any other build allows only HTTPS.
const isDevelopment = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!isDevelopment && apiUrl && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS unless APP_VARIANT is development, received ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Rental Companion',
  slug: 'rental-companion',
  version: '1.0.0',
  scheme: 'rentalcompanion',
  icon: './assets/icon.png',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment } },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    // Libraries ask for these, but the system pickers need no access to the user's media.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 240, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/logo.png', color: BRAND_COLOR }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your Vault.' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos of your documents and your home.',
        photosPermission: 'You can choose photos of your documents and your home.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    // Its Android backup rules also keep the database out of device-to-device transfers.
    'expo-secure-store',
    './plugins/with-ios-backup-exclusion.cjs',
    // It uploads source maps during a release build, and fails the build if it has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
