import { LANGUAGES, type Language } from '@rental/domain/accounts';
import germanCountries from 'cldr-localenames-full/main/de/territories.json';
import englishCountries from 'cldr-localenames-full/main/en/territories.json';
import spanishCountries from 'cldr-localenames-full/main/es/territories.json';
import germanCurrencies from 'cldr-numbers-full/main/de/currencies.json';
import englishCurrencies from 'cldr-numbers-full/main/en/currencies.json';
import spanishCurrencies from 'cldr-numbers-full/main/es/currencies.json';

interface DisplayNames {
  countries: Record<string, string>;
  currencies: Record<string, { displayName?: string }>;
}

// Hermes has no Intl.DisplayNames, so the names come from the Unicode CLDR.
const displayNames: Record<Language, DisplayNames> = {
  en: {
    countries: englishCountries.main.en.localeDisplayNames.territories,
    currencies: englishCurrencies.main.en.numbers.currencies,
  },
  de: {
    countries: germanCountries.main.de.localeDisplayNames.territories,
    currencies: germanCurrencies.main.de.numbers.currencies,
  },
  es: {
    countries: spanishCountries.main.es.localeDisplayNames.territories,
    currencies: spanishCurrencies.main.es.numbers.currencies,
  },
};

// Each language is named in itself, so that its speakers find it whichever language is showing.
const languageNames: Record<Language, string> = { en: 'English', de: 'Deutsch', es: 'Español' };

export const languageOptions = LANGUAGES.map((value) => ({ value, label: languageNames[value] }));

export function getCountryName(country: string, language: Language): string {
  return displayNames[language].countries[country] ?? country;
}

export function getCurrencyName(currency: string, language: Language): string {
  return displayNames[language].currencies[currency]?.displayName ?? currency;
}
