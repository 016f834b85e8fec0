import type { Language } from '@rental/domain/accounts';
import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.rentalcompanion.mobile';
const BRAND_COLOR = '#096B66';

// A development build talks to a developer's machine over HTTP. Any other build allows only HTTPS.
const isDevelopment = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!isDevelopment && apiUrl && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS unless APP_VARIANT is development, received ${apiUrl}`);
}

// iOS shows these in the phone's language, outside the app's own translations.
const englishPermissionReasons = {
  NSCameraUsageDescription: 'The camera takes photos of your documents and your home.',
  NSFaceIDUsageDescription: 'Face ID unlocks your Vault.',
  NSPhotoLibraryUsageDescription: 'You can choose photos of your documents and your home.',
};
const locales: Record<Language, { ios: typeof englishPermissionReasons }> = {
  en: { ios: englishPermissionReasons },
  de: {
    ios: {
      NSCameraUsageDescription: 'Mit der Kamera fotografieren Sie Ihre Dokumente und Ihre Wohnung.',
      NSFaceIDUsageDescription: 'Face ID entsperrt Ihren Tresor.',
      NSPhotoLibraryUsageDescription: 'Sie können Fotos Ihrer Dokumente und Ihrer Wohnung auswählen.',
    },
  },
  es: {
    ios: {
      NSCameraUsageDescription: 'La cámara toma fotos de tus documentos y tu vivienda.',
      NSFaceIDUsageDescription: 'Face ID desbloquea tu Bóveda.',
      NSPhotoLibraryUsageDescription: 'Puedes elegir fotos de tus documentos y tu vivienda.',
    },
  },
};

const config: ExpoConfig = {
  name: 'Rental Companion',
  slug: 'rental-companion',
  version: '1.0.0',
  scheme: 'rentalcompanion',
  icon: './assets/icon.png',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales,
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
    ['expo-local-authentication', { faceIDPermission: englishPermissionReasons.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPermissionReasons.NSCameraUsageDescription,
        photosPermission: englishPermissionReasons.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    // Its Android backup rules also keep the database out of device-to-device transfers.
    'expo-secure-store',
    './plugins/with-ios-backup-exclusion.cjs',
    // It uploads source maps during a release build, and fails the build if it has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
