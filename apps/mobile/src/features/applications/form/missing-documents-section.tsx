import { REQUIRED_DOCUMENT_CATEGORIES, type RequiredDocumentCategory } from '@rental/domain/applications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount } from '../../../data/use-records';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';

function useMissingCategories(): RequiredDocumentCategory[] {
  const documentCounts = {
    id: useRecordCount('documents', { category: 'id' }),
    income: useRecordCount('documents', { category: 'income' }),
  };
  return REQUIRED_DOCUMENT_CATEGORIES.filter((category) => documentCounts[category] === 0);
}

/** Lists the documents that every application needs and the Vault lacks. Each row adds one. */
export function MissingDocumentsSection(): ReactNode {
  const { t } = useTranslation();
  const missingCategories = useMissingCategories();
  const [pickerCategory, setPickerCategory] = useState<RequiredDocumentCategory>();

  return (
    <>
      {missingCategories.length > 0 && (
        <Section title={t('applications.readiness.documents')}>
          <RowGroup>
            {missingCategories.map((category) => (
              <ListRow
                key={category}
                icon="add-circle-outline"
                title={t(`applications.documents.${category}`)}
                subtitle={t(`applications.documentExamples.${category}`)}
                onPress={() => setPickerCategory(category)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {pickerCategory && (
        <DocumentPickerSheet
          title={t(`applications.documents.${pickerCategory}`)}
          category={pickerCategory}
          onClose={() => setPickerCategory(undefined)}
        />
      )}
    </>
  );
}
