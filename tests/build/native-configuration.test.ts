import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { parse as parsePlist } from 'plist';
import { MOBILE_DIRECTORY, runExpo } from './run-expo.ts';

// Prebuild runs in a copy, so that it leaves a developer's own ios and android directories alone.
const projectDirectory = join(MOBILE_DIRECTORY, 'dist/native');
after(() => rmSync(projectDirectory, { recursive: true }));
for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
  cpSync(join(MOBILE_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
}
runExpo(projectDirectory, 'prebuild', '--clean', '--no-install');

const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');

describe('iOS', () => {
  const info = parsePlist(readProjectFile('ios/RentalCompanion/Info.plist'));

  test('has the bundle identifier', () => {
    assert.match(
      readProjectFile('ios/RentalCompanion.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rentalcompanion\.mobile/,
    );
  });

  test('opens rentalcompanion links', () => {
    assert.ok(info.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('rentalcompanion')));
  });

  test('has an icon', () => {
    assert.match(readProjectFile('ios/RentalCompanion/Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
  });

  test('has a splash screen', () => {
    assert.match(readProjectFile('ios/RentalCompanion/SplashScreen.storyboard'), /SplashScreenLogo/);
  });

  test('gives a reason for exactly the permissions that the app uses', () => {
    // A build phase of the development client removes its local network entry from release builds.
    const reasons = Object.entries(info).filter(([key]) => /(?<!LocalNetwork)UsageDescription$/.test(key));

    assert.deepEqual(Object.fromEntries(reasons), {
      NSCameraUsageDescription: 'The camera takes photos of your documents and your home.',
      NSFaceIDUsageDescription: 'Face ID unlocks your Vault.',
      NSPhotoLibraryUsageDescription: 'You can choose photos of your documents and your home.',
    });
  });

  test('allows only HTTPS', () => {
    assert.deepEqual(
      { ...info.NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });

  test('builds SQLite with SQLCipher', () => {
    assert.equal(JSON.parse(readProjectFile('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher'], 'true');
  });

  test('excludes local data from backups', () => {
    assert.match(readProjectFile('ios/RentalCompanion/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });
});

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('has the application id', () => {
    assert.match(readProjectFile('android/app/build.gradle'), /applicationId\W+app\.rentalcompanion\.mobile/);
  });

  test('opens rentalcompanion links', () => {
    assert.match(manifest, /android:scheme="rentalcompanion"/);
  });

  test('has an adaptive icon', () => {
    assert.match(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  });

  test('has a splash screen', () => {
    assert.ok(existsSync(join(projectDirectory, 'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png')));
  });

  test('asks only for the permissions that the app uses', () => {
    const matches = manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g);

    // Android 9 and older need WRITE_EXTERNAL_STORAGE for the camera.
    assert.deepEqual([...matches].map(([, name]) => name).sort(), [
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows only HTTPS', () => {
    assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  });

  test('builds SQLite with SQLCipher', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  });

  test('excludes local data from backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  test('excludes local data from device-to-device transfers', () => {
    assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  });
});
