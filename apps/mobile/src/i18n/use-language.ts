import { selectLanguage, type Language } from '@rental/domain/accounts';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return selectLanguage(useTranslation().i18n.language);
}
