// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '@rental/domain/accounts';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { DeviceServices } from '../device/device-services';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { readLanguageSetting, resolveLanguage } from './language-setting';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const resources: Record<Language, ResourceLanguage> = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
};

export async function initializeTranslations(services: DeviceServices): Promise<void> {
  const i18n = createInstance().use(initReactI18next);
  // Starting in the device's language gives the error screen its texts if the setting cannot be read.
  await i18n.init({
    lng: resolveLanguage(services, 'device'),
    resources,
    // React Native renders values as text, never as markup.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format follows the language, but every other number follows the device.
  const numberFormat = new Intl.NumberFormat(services.locale.languageTag);
  i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  await i18n.changeLanguage(resolveLanguage(services, await readLanguageSetting(services)));
}
