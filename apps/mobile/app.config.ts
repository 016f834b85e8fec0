import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.rentalcompanion.mobile';

const config: ExpoConfig = {
  name: 'Rental Companion',
  slug: 'rental-companion',
  version: '1.0.0',
  scheme: 'rentalcompanion',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER },
  android: { package: APP_IDENTIFIER, allowBackup: false },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-dev-client',
    'expo-localization',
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
  ],
};

export default config;
