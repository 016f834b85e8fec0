import type { Language } from '@rental/domain/accounts';
import { TemplateLocale } from '@rental/domain/leases';
import germanLanguages from 'cldr-localenames-full/main/de/languages.json';
import englishLanguages from 'cldr-localenames-full/main/en/languages.json';
import spanishLanguages from 'cldr-localenames-full/main/es/languages.json';

const localeNames: Record<Language, Record<string, string>> = {
  en: englishLanguages.main.en.localeDisplayNames.languages,
  de: germanLanguages.main.de.localeDisplayNames.languages,
  es: spanishLanguages.main.es.localeDisplayNames.languages,
};

/** Not every language has a name for every regional variant: German has none for `en-GB`. */
export function getLocaleName(locale: string, language: Language): string {
  const names = localeNames[language];
  return names[locale] ?? names[locale.replace(/-.*/, '')] ?? locale;
}

export function listTemplateLocales(language: Language): { id: string; title: string }[] {
  const collator = new Intl.Collator(language);
  return Object.entries(localeNames[language])
    .filter(([locale]) => TemplateLocale.allows(locale))
    .map(([id, title]) => ({ id, title }))
    .sort((left, right) => collator.compare(left.title, right.title));
}
