import type { Document } from '@rental/domain/documents';
import type { AppContext } from '../../infrastructure/context.ts';
import { getPageKey, getThumbnailKey, readDocumentFile } from './document-files.ts';
import { lockOwnerDocument } from './queries.ts';

const THUMBNAIL_EDGE = 640;
// About 190 dots per inch on A4, which keeps small print legible.
const PAGE_EDGE = 2200;

/** Renders a preview on its first request, and keeps it in the encrypted store. */
async function readPreview(
  context: AppContext,
  document: Document,
  { key, ...options }: { key: string; pageIndex: number; maxEdge: number },
): Promise<Uint8Array> {
  const storedPreview = await context.privateFiles.read(key);
  if (storedPreview) {
    return storedPreview;
  }
  const preview = await context.media.run('renderPage', async () => ({
    ...options,
    content: await readDocumentFile(context, document),
  }));
  await context.database.transaction().execute(async (transaction) => {
    // Without the lock, a preview could be written after its document's files were deleted.
    await lockOwnerDocument(transaction, document.id, document.ownerId);
    await context.privateFiles.create(key, preview);
  });
  return preview;
}

export function readThumbnail(context: AppContext, document: Document): Promise<Uint8Array> {
  return readPreview(context, document, { key: getThumbnailKey(document), pageIndex: 0, maxEdge: THUMBNAIL_EDGE });
}

export function readPage(context: AppContext, document: Document, pageIndex: number): Promise<Uint8Array> {
  return readPreview(context, document, { key: getPageKey(document, pageIndex), pageIndex, maxEdge: PAGE_EDGE });
}
