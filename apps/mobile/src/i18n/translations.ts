// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@rental/domain/accounts';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function selectLanguage(languageTag: string): Language {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]) ?? 'en';
}

export async function initializeTranslations(languageTag: string): Promise<void> {
  await createInstance()
    .use(initReactI18next)
    .init({
      lng: selectLanguage(languageTag),
      resources: { en: { translation: en } },
      // React Native renders values as text, never as markup.
      interpolation: { escapeValue: false },
    });
}
