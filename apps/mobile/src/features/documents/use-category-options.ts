import { DOCUMENT_CATEGORIES, type DocumentCategory } from '@rental/domain/documents';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/toggle-chip';

export function useCategoryOptions(): Option<DocumentCategory>[] {
  const { t } = useTranslation();
  return DOCUMENT_CATEGORIES.map((value) => ({ value, label: t(`documents.categories.${value}`) }));
}
