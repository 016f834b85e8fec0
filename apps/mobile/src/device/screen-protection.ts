import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Hides the app from screenshots, recordings and the app switcher. */
export interface ScreenProtection {
  enable(): Promise<void>;
  disable(): Promise<void>;
}

// Android's secure flag also covers the app switcher. iOS needs a separate call.
export const screenProtection: ScreenProtection = {
  async enable() {
    await ScreenCapture.preventScreenCaptureAsync();
    if (Platform.OS === 'ios') {
      await ScreenCapture.enableAppSwitcherProtectionAsync(1);
    }
  },
  async disable() {
    await ScreenCapture.allowScreenCaptureAsync();
    if (Platform.OS === 'ios') {
      await ScreenCapture.disableAppSwitcherProtectionAsync();
    }
  },
};
