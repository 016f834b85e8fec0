import type { Language } from '@rental/domain/accounts';
import englishCountries from 'cldr-localenames-full/main/en/territories.json';
import englishCurrencies from 'cldr-numbers-full/main/en/currencies.json';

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
};

export function getCountryName(country: string, language: Language): string {
  return displayNames[language].countries[country] ?? country;
}

export function getCurrencyName(currency: string, language: Language): string {
  return displayNames[language].currencies[currency]?.displayName ?? currency;
}
