import type { Document, DocumentCategory } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { usePagedRecords } from '../../data/use-records';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { DocumentRow } from './document-row';
import { FileSources } from './file-sources';
import { ProtectedView } from './lock/screen-protection';
import { UnlockPanel } from './lock/unlock-panel';
import { useHasBeenUnlocked } from './lock/use-has-been-unlocked';
import { useVaultLock } from './lock/vault-lock-provider';
import { DOCUMENT_MIME_TYPES } from './mime-types';
import { UploadList } from './upload-list';
import { useDocumentUploads } from './use-document-uploads';

/** Where a user may have put a document before knowing what it is needed for, such as a guarantor's letter. */
const GENERAL_CATEGORIES = ['reference', 'other'] as const;

interface DocumentPickerSheetProps {
  title: string;
  /** The category that the picked or added document gets. */
  category?: DocumentCategory;
  onPick?(document: Document): void;
  /** Also runs just before `onPick`. */
  onClose(): void;
}

/** Picks a document from the Vault, behind its lock, or adds a new one. */
export function DocumentPickerSheet({ title, category, onPick, onClose }: DocumentPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useVaultLock();
  const hasBeenUnlocked = useHasBeenUnlocked();
  const { uploads, addFiles } = useDocumentUploads(finishPicking);
  const changeCategory = useCommand((api, document: Document) => api.documents.update(document), {
    onSuccess: finishPicking,
  });
  const { records, loadMore } = usePagedRecords('documents', {
    where: { category: category && [category, ...GENERAL_CATEGORIES] },
    orderBy: 'createdAt',
    direction: 'desc',
  });

  function finishPicking(document: Document): void {
    onClose();
    onPick?.(document);
  }

  function pickDocument(document: Document): void {
    if (category && document.category !== category) {
      changeCategory.run({ ...document, category });
    } else {
      finishPicking(document);
    }
  }

  const isUploading = uploads.isRunning;
  const hasList = uploads.items.length === 0 && records?.length !== 0;
  const fileSources = (
    <FileSources
      maxCount={1}
      mimeTypes={DOCUMENT_MIME_TYPES}
      onPick={(files) => addFiles(files, category ?? 'other')}
    />
  );
  const listHeader = (
    <Column gap="xl">
      {fileSources}
      {isUnlocked && (
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('documents.picker.fromVault')}
          </Text>
          {category && (
            <Text variant="caption" color="neutral">
              {t('documents.picker.categoryHint', { category: t(`documents.categories.${category}`) })}
            </Text>
          )}
          <ErrorBanner error={changeCategory.error} />
        </Column>
      )}
    </Column>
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
            header={listHeader}
            emptyState={<UnlockPanel isCompact shouldPrompt={!hasBeenUnlocked} onNavigate={onClose} />}
            renderItem={(document) => <DocumentRow document={document} onPress={() => pickDocument(document)} />}
          />
        )}
      </Sheet>
    </ProtectedView>
  );
}
