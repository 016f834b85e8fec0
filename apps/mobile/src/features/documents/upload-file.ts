import { ORPCError } from '@orpc/client';
import { errorStatuses, getErrorCode } from '@rental/contract';
import { MAX_FILE_BYTES } from '@rental/domain/documents';
import { NetworkError } from '../../data/connection';
import type { Runtime } from '../../data/runtime';
import type { LocalFile, UploadOptions } from '../../device/files';

const UPLOAD_ERROR_CODES = ['FILE_NOT_ALLOWED', 'UPLOAD_ALREADY_RECEIVED', 'URL_EXPIRED'] as const;

interface Upload extends UploadOptions {
  /** Becomes the id of the document or photo. Keep it when retrying. */
  id: string;
  file: LocalFile;
}

async function sendContent({ api, services }: Runtime, { id, file, ...options }: Upload): Promise<void> {
  const { url } = await api.documents.createUpload({ id });
  const status = await services.files.upload(file, services.apiUrl + url, options).catch((error: unknown) => {
    throw new NetworkError('The upload got no response', { cause: error });
  });
  if (status >= 300) {
    throw new ORPCError(UPLOAD_ERROR_CODES.find((code) => errorStatuses[code] === status) ?? 'SERVICE_UNAVAILABLE');
  }
}

async function sendWithUrlRefresh(runtime: Runtime, upload: Upload): Promise<void> {
  try {
    await sendContent(runtime, upload);
  } catch (error) {
    if (getErrorCode(error) !== 'URL_EXPIRED') {
      throw error;
    }
    await sendContent(runtime, upload);
  }
}

/** Sends a file's content to the server. The caller then confirms it, as a document or as a photo. */
export async function uploadFile(runtime: Runtime, upload: Upload): Promise<void> {
  if (upload.file.sizeBytes > MAX_FILE_BYTES) {
    throw new ORPCError('FILE_NOT_ALLOWED');
  }
  const { monitoring } = runtime.services;
  monitoring.addBreadcrumb({ category: 'upload', message: 'started', data: { sizeBytes: upload.file.sizeBytes } });
  try {
    await sendWithUrlRefresh(runtime, upload);
  } catch (error) {
    // That code means that an earlier attempt arrived and only its response was lost.
    if (getErrorCode(error) !== 'UPLOAD_ALREADY_RECEIVED') {
      monitoring.addBreadcrumb({ category: 'upload', message: 'failed', data: { errorCode: getErrorCode(error) } });
      throw error;
    }
  }
  monitoring.addBreadcrumb({ category: 'upload', message: 'completed' });
}
