import { getBaseName, type Document, type DocumentCategory } from '@rental/domain/documents';
import { Id } from '@rental/domain/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import type { LocalFile } from '../../device/files';
import { useUploads, type Uploads } from './use-uploads';

export interface DocumentUploads {
  uploads: Uploads;
  addFiles(files: LocalFile[], category: DocumentCategory): void;
}

/** Uploads files to the Vault. The local records include a document by the time `onAdd` receives it. */
export function useDocumentUploads(onAdd?: (document: Document) => void): DocumentUploads {
  const { t } = useTranslation();
  const { api, sync } = useRuntime();
  const [categoryByFile] = useState(() => new WeakMap<LocalFile, DocumentCategory>());

  function getDocumentName(file: LocalFile): string {
    const baseName = getBaseName(file.name);
    // The camera names its files with a UUID.
    return baseName === '' || Id.allows(baseName.toLowerCase()) ? t('documents.defaultName') : baseName;
  }

  const uploads = useUploads(async ({ id, file, password, abortController }) => {
    const category = categoryByFile.get(file) ?? 'other';
    const document = await api.documents.confirm({ id, category, name: getDocumentName(file), password });
    await sync.pull();
    if (!abortController.signal.aborted) {
      onAdd?.(document);
    }
  });

  return {
    uploads,
    addFiles(files, category) {
      files.forEach((file) => categoryByFile.set(file, category));
      uploads.add(files);
    },
  };
}
