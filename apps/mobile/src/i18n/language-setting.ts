import { Language, selectLanguage } from '@rental/domain/accounts';
import type { DeviceServices } from '../device/device-services';

// The setting belongs to the phone. The local database would lose it at sign-out.
const STORAGE_KEY = 'language';

export type LanguageSetting = Language | 'device';

export async function readLanguageSetting({ secureStorage }: DeviceServices): Promise<LanguageSetting> {
  const setting = await secureStorage.get(STORAGE_KEY);
  return Language.allows(setting) ? setting : 'device';
}

export function writeLanguageSetting({ secureStorage }: DeviceServices, setting: LanguageSetting): Promise<void> {
  return secureStorage.set(STORAGE_KEY, setting);
}

export function resolveLanguage({ locale }: DeviceServices, setting: LanguageSetting): Language {
  return setting === 'device' ? selectLanguage(locale.languageTag) : setting;
}
