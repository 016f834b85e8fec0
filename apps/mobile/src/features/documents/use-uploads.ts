import { useEffect, useRef, useState } from 'react';
import type { Runtime } from '../../data/runtime';
import { useRuntime } from '../../data/use-runtime';
import type { LocalFile } from '../../device/files';
import { uploadFile } from './upload-file';

export interface UploadState {
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  /** Opens a protected PDF. It is set for one retry. */
  password?: string;
  abortController: AbortController;
}

export interface Uploads {
  /** The uploads that are waiting, running or have failed. */
  items: UploadState[];
  isRunning: boolean;
  /** True for a failed upload too, until it is retried or removed. */
  hasUnfinished: boolean;
  add(files: LocalFile[]): void;
  retry(upload: UploadState): void;
  cancel(upload: UploadState): void;
}

function discardUpload({ api, services }: Runtime, { id, file, abortController }: UploadState): void {
  abortController.abort();
  services.files.deleteTemporaryFile(file);
  // If this request fails, the server's clean-up job deletes the upload.
  api.documents.cancelUpload({ id }).catch(() => undefined);
}

/** Uploads files one at a time, in order. `confirmUpload` turns each into a document or a photo. */
export function useUploads(confirmUpload: (upload: UploadState) => Promise<void>): Uploads {
  const runtime = useRuntime();
  const { files, createId } = runtime.services;
  const [items, setItems] = useState<UploadState[]>([]);
  const lastUploadRef = useRef(Promise.resolve());
  const [unfinishedUploads] = useState(() => new Map<string, UploadState>());

  useEffect(() => {
    return function discardUnfinishedUploads() {
      unfinishedUploads.forEach((upload) => discardUpload(runtime, upload));
    };
  }, [runtime, unfinishedUploads]);

  function updateItem(id: string, fields: Partial<UploadState>): void {
    setItems((current) => current.map((item) => (item.id === id ? { ...item, ...fields } : item)));
  }

  function removeItem(id: string): void {
    unfinishedUploads.delete(id);
    setItems((current) => current.filter((item) => item.id !== id));
  }

  function cancelUpload(upload: UploadState): void {
    discardUpload(runtime, upload);
    removeItem(upload.id);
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
        files.deleteTemporaryFile(file);
        removeItem(id);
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

  return {
    items,
    isRunning: items.some(({ error }) => !error),
    hasUnfinished: items.length > 0,
    add: addFiles,
    retry: enqueueUpload,
    cancel: cancelUpload,
  };
}
