import {
  findMissingDocumentCategories,
  MAX_ATTACHMENT_COUNT,
  type RequiredDocumentCategory,
} from '@rental/domain/applications';
import type { Document } from '@rental/domain/documents';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';
import { AttachmentRow } from '../attachment-row';

interface PickerOptions {
  title: string;
  category?: RequiredDocumentCategory;
}

interface AttachmentsFieldProps {
  documents: Document[];
  onChange(documentIds: string[]): void;
}

export function AttachmentsField({ documents, onChange }: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<PickerOptions>();
  const documentIds = documents.map(({ id }) => id);
  const pickers: PickerOptions[] = [
    ...findMissingDocumentCategories(documents).map((category) => ({
      category,
      title: t(`applications.form.attach.${category}`),
    })),
    { title: t('applications.form.attach.other') },
  ];
  return (
    <RowGroup>
      {documents.map((document) => (
        <Row key={document.id} gap="none">
          <Column flex={1}>
            <AttachmentRow
              document={document}
              trailing={null}
              onPress={() => router.navigate(`/vault/${document.id}`)}
            />
          </Column>
          <IconButton
            icon="close"
            label={t('applications.form.detach', { name: document.name })}
            onPress={() => onChange(documentIds.filter((id) => id !== document.id))}
          />
        </Row>
      ))}
      {documentIds.length < MAX_ATTACHMENT_COUNT &&
        pickers.map((picker) => (
          <ListRow
            key={picker.title}
            icon="add-circle-outline"
            title={picker.title}
            trailing={null}
            onPress={() => setOpenPicker(picker)}
          />
        ))}
      {openPicker && (
        <DocumentPickerSheet
          {...openPicker}
          onPick={({ id }) => onChange([...new Set([...documentIds, id])])}
          onClose={() => setOpenPicker(undefined)}
        />
      )}
    </RowGroup>
  );
}
