import type { Document, DocumentCategory } from '@rental/domain/documents';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords } from '../../data/use-records';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { Field } from '../../ui/form/field';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { ChipGroup } from '../../ui/toggle-chip';
import { DocumentRow } from './document-row';
import { FileSourceSheet } from './file-source-sheet';
import { useHasBeenUnlocked } from './lock/use-has-been-unlocked';
import { VaultGate } from './lock/vault-gate';
import { DOCUMENT_MIME_TYPES } from './mime-types';
import { UploadList } from './upload-list';
import { useCategoryOptions } from './use-category-options';
import { useDocumentUploads } from './use-document-uploads';

const MAX_PICK_COUNT = 20;

export function VaultScreen(): ReactNode {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const hasBeenUnlocked = useHasBeenUnlocked();
  const [category, setCategory] = useState<DocumentCategory>();
  // The add sheet is open while this has a value.
  const [uploadCategory, setUploadCategory] = useState<DocumentCategory>();
  // The uploads are outside the gate, so that they continue when the Vault locks.
  const { uploads, addFiles } = useDocumentUploads(revealDocument);
  const { records, loadMore } = usePagedRecords('documents', {
    where: { category },
    orderBy: 'createdAt',
    direction: 'desc',
  });
  useLeaveGuard(uploads.isRunning);

  /** Clears the filter if it would hide a document that was just added. */
  function revealDocument(document: Document): void {
    setCategory((currentCategory) => (currentCategory === document.category ? currentCategory : undefined));
  }

  return (
    <>
      <VaultGate>
        <Screen
          title={t('documents.vault.title')}
          layout="fixed"
          footer={
            <Button
              icon="add"
              label={t('documents.vault.add')}
              onPress={() => setUploadCategory(category ?? 'other')}
            />
          }
        >
          <FilterBar
            label={t('documents.vault.filter')}
            options={[{ value: undefined, label: t('documents.vault.all') }, ...categoryOptions]}
            value={category}
            onChange={setCategory}
          />

          <List
            key={category}
            items={records}
            onEndReached={loadMore}
            header={
              <Column>
                <UploadList uploads={uploads} />
              </Column>
            }
            emptyState={
              <EmptyState
                icon="shield-checkmark-outline"
                title={t('documents.vault.emptyTitle')}
                message={t(`documents.vault.emptyMessages.${category ?? 'all'}`)}
              />
            }
            renderItem={(document) => (
              <DocumentRow document={document} onPress={() => router.navigate(`/vault/${document.id}`)} />
            )}
          />
        </Screen>
      </VaultGate>
      {/* The lock must not unmount this sheet: iOS would dismiss an open camera and leave the sheet frozen. */}
      {hasBeenUnlocked && uploadCategory && (
        <FileSourceSheet
          title={t('documents.vault.add')}
          maxCount={MAX_PICK_COUNT}
          mimeTypes={DOCUMENT_MIME_TYPES}
          onPick={(files) => addFiles(files, uploadCategory)}
          onClose={() => setUploadCategory(undefined)}
        >
          <Field label={t('documents.category')} hint={t('documents.vault.formats')}>
            <ChipGroup
              label={t('documents.category')}
              options={categoryOptions}
              value={uploadCategory}
              onChange={setUploadCategory}
            />
          </Field>
        </FileSourceSheet>
      )}
    </>
  );
}
