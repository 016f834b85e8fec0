import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../data/use-runtime';
import type { LocalFile } from '../../device/files';
import { uploadFile } from './upload-file';

export interface UploadState {
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  abortController: AbortController;
}

export interface Uploads {
  /** The uploads that are waiting, running or have failed. */
  items: UploadState[];
  add(files: LocalFile[]): void;
  retry(upload: UploadState): void;
  cancel(upload: UploadState): void;
}

/** Uploads files one at a time, in order. `confirmUpload` turns each into a document or a photo. */
export function useUploads(confirmUpload: (upload: UploadState) => Promise<void>): Uploads {
  const runtime = useRuntime();
  const { files, createId } = runtime.services;
  const [items, setItems] = useState<UploadState[]>([]);
  const lastUploadRef = useRef(Promise.resolve());
  const [unfinishedUploads] = useState(() => new Map<string, UploadState>());

  useEffect(
    () => () =>
      unfinishedUploads.forEach((upload) => {
        upload.abortController.abort();
        files.deleteTemporaryFile(upload.file);
      }),
    [files, unfinishedUploads],
  );

  function updateItem(id: string, fields: Partial<UploadState>): void {
    setItems((current) => current.map((item) => (item.id === id ? { ...item, ...fields } : item)));
  }

  function removeUpload({ id, file, abortController }: UploadState): void {
    abortController.abort();
    files.deleteTemporaryFile(file);
    unfinishedUploads.delete(id);
    setItems((current) => current.filter((item) => item.id !== id));
  }

  async function runUpload(upload: UploadState): Promise<void> {
    const { id, file } = upload;
    const { signal } = upload.abortController;
    try {
      if (!signal.aborted) {
        await uploadFile(runtime, { id, file, signal, onProgress: (progress) => updateItem(id, { progress }) });
      }
      if (!signal.aborted) {
        await confirmUpload(upload);
        removeUpload(upload);
      }
    } catch (error) {
      updateItem(id, { error });
    }
  }

  function enqueueUpload(upload: UploadState): void {
    unfinishedUploads.set(upload.id, upload);
    updateItem(upload.id, { progress: 0, error: null });
    lastUploadRef.current = lastUploadRef.current.then(() => runUpload(upload));
  }

  function addFiles(localFiles: LocalFile[]): void {
    for (const file of localFiles) {
      const upload = { id: createId(), file, progress: 0, error: null, abortController: new AbortController() };
      setItems((current) => [...current, upload]);
      enqueueUpload(upload);
    }
  }

  return { items, add: addFiles, retry: enqueueUpload, cancel: removeUpload };
}
