import type { Document } from '@rental/domain/documents';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { getPrivateFileKey } from './upload-queries.ts';

export function getThumbnailKey(document: Document): string {
  return `${getPrivateFileKey(document)}.thumbnail`;
}

export function getPageKey(document: Document, pageIndex: number): string {
  return `${getPrivateFileKey(document)}.page-${pageIndex}`;
}

/** Returns the key of the original and of every preview that can exist. */
export function getDocumentFileKeys(document: Document): string[] {
  const pageKeys = Array.from({ length: document.pageCount }, (_, pageIndex) => getPageKey(document, pageIndex));
  return [getPrivateFileKey(document), getThumbnailKey(document), ...pageKeys];
}

export async function readDocumentFile(context: AppContext, document: Document): Promise<Buffer> {
  return requireFound(await context.privateFiles.read(getPrivateFileKey(document)), 'Document', document.id);
}

/** Call it only in the transaction that inserted `document`, whose uncommitted row excludes other writers. */
export async function replaceDocumentFile(context: AppContext, document: Document, content: Uint8Array): Promise<void> {
  const key = getPrivateFileKey(document);
  await context.privateFiles.delete(key);
  if (!(await context.privateFiles.create(key, content))) {
    throw new Error(`A concurrent upload wrote the file ${key}`);
  }
}
