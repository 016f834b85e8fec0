import { createTextSchema, Id, Instant, type } from '../values/index.ts';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_ACCOUNT_BYTES = 2 * 1024 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 110_000_000;
export const MAX_PDF_PAGE_COUNT = 500;

export const DOCUMENT_CATEGORIES = ['id', 'income', 'reference', 'lease', 'other'] as const;
export const DocumentCategory = type.enumerated(...DOCUMENT_CATEGORIES);
export type DocumentCategory = typeof DocumentCategory.infer;

export const DocumentMime = type("'application/pdf' | 'image/jpeg' | 'image/png' | 'image/heic'");
export type DocumentMime = typeof DocumentMime.infer;

export const DocumentName = createTextSchema(1, 200);

export const Document = type({
  id: Id,
  ownerId: Id,
  category: DocumentCategory,
  name: 'string',
  mime: DocumentMime,
  sizeBytes: 'number.integer',
  pageCount: 'number.integer',
  createdAt: Instant,
});
export type Document = typeof Document.infer;
