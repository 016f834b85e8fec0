import {
  findMissingDocumentCategories,
  MAX_ATTACHMENT_COUNT,
  type RequiredDocumentCategory,
} from '@rental/domain/applications';
import type { Document } from '@rental/domain/documents';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../ui/action-row';
import { RowGroup } from '../../../ui/card';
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
        <ActionRow
          key={document.id}
          action={{
            icon: 'close',
            label: t('applications.form.detach', { name: document.name }),
            onPress: () => onChange(documentIds.filter((id) => id !== document.id)),
          }}
        >
          <AttachmentRow document={document} trailing={null} onPress={() => router.navigate(`/vault/${document.id}`)} />
        </ActionRow>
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
