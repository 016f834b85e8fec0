import type { Language } from '@rental/domain/accounts';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from './translations';

export function useLanguage(): Language {
  return selectLanguage(useTranslation().i18n.language);
}
