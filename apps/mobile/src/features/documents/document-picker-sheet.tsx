import type { Document, DocumentCategory } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords } from '../../data/use-records';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { DocumentRow } from './document-row';
import { DOCUMENT_MIME_TYPES, FileSources } from './file-source-sheet';
import { ProtectedView } from './lock/screen-protection';
import { UnlockPanel } from './lock/unlock-panel';
import { useHasBeenUnlocked } from './lock/use-has-been-unlocked';
import { useVaultLock } from './lock/vault-lock-provider';
import { UploadList } from './upload-list';
import { useDocumentUploads } from './use-document-uploads';

interface DocumentPickerSheetProps {
  title: string;
  /** Limits the list to this category, and gives it to a new file. */
  category?: DocumentCategory;
  onPick(document: Document): void;
  /** Also runs just before `onPick`. */
  onClose(): void;
}

/** Picks a document from the Vault, behind its lock, or adds a new one. */
export function DocumentPickerSheet({ title, category, onPick, onClose }: DocumentPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useVaultLock();
  const hasBeenUnlocked = useHasBeenUnlocked();
  const { uploads, addFiles } = useDocumentUploads(pickDocument);
  const { records, loadMore } = usePagedRecords('documents', {
    where: { category },
    orderBy: 'createdAt',
    direction: 'desc',
  });

  function pickDocument(document: Document): void {
    onClose();
    onPick(document);
  }

  const isUploading = uploads.items.length > 0;
  const hasList = !isUploading && records?.length !== 0;
  const fileSources = (
    <FileSources
      maxCount={1}
      mimeTypes={DOCUMENT_MIME_TYPES}
      onPick={(files) => addFiles(files, category ?? 'other')}
    />
  );
  return (
    <ProtectedView>
      <Sheet title={title} layout={hasList ? 'fixed' : 'padded'} onClose={onClose}>
        <UploadList uploads={uploads} />
        {!hasList && !isUploading && fileSources}
        {hasList && records && (
          <List
            items={isUnlocked ? records : []}
            onEndReached={loadMore}
            header={
              <Column gap="xl">
                {fileSources}
                {isUnlocked && (
                  <Text role="heading" variant="heading">
                    {t('documents.picker.fromVault')}
                  </Text>
                )}
              </Column>
            }
            emptyState={<UnlockPanel shouldPrompt={!hasBeenUnlocked} onNavigate={onClose} />}
            renderItem={(document) => <DocumentRow document={document} onPress={() => pickDocument(document)} />}
          />
        )}
      </Sheet>
    </ProtectedView>
  );
}
