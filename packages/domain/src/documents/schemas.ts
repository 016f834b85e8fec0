import { PasswordAttempt } from '../accounts/index.ts';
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

export const DocumentFields = type({ name: createTextSchema(1, 200), category: DocumentCategory });
export type DocumentFields = typeof DocumentFields.infer;

export const PdfPassword = type('1 <= string <= 128');

export const VaultCredentials = type({ password: PasswordAttempt });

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

export const DocumentGrant = type({
  reason: "'application' | 'verification'",
  /** The id of the application or verification. */
  sourceId: Id,
  /** Null if the grant is for every verifier. */
  granteeName: 'string | null',
  listingTitle: 'string | null',
  openCount: 'number.integer',
  /** When the grantee last opened the document, newest first. */
  recentOpenings: Instant.array(),
  createdAt: Instant,
});
export type DocumentGrant = typeof DocumentGrant.infer;

/** Who can open the document `id`. The record exists only while the document has a grant. */
export const DocumentAccess = type({ id: Id, grants: DocumentGrant.array() });
export type DocumentAccess = typeof DocumentAccess.infer;
