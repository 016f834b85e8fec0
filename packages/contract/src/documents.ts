import { Document, DocumentAccess, DocumentFields, PdfPassword, VaultCredentials } from '@rental/domain/documents';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

const SignedUrl = type({ url: 'string' });
const Pages = type({ name: 'string', pageUrls: 'string[]' });

export const routes = {
  createUpload: defineRoute('POST', '/uploads').input(ById).output(SignedUrl),
  cancelUpload: defineRoute('DELETE', '/uploads/{id}').input(ById).output(NoContent),
  confirm: defineRoute('POST', '/documents')
    .input(DocumentFields.merge({ id: Id, 'password?': PdfPassword.or('undefined') }))
    .output(Document),
  update: defineRoute('PUT', '/documents/{id}')
    .input(DocumentFields.merge({ id: Id }))
    .output(Document),
  delete: defineRoute('DELETE', '/documents/{id}').input(ById).output(NoContent),
  getFileUrls: defineRoute('GET', '/documents/{id}/urls')
    .input(ById)
    .output(type({ originalUrl: 'string', thumbnailUrl: 'string' })),
  getPages: defineRoute('GET', '/documents/{id}/pages').input(ById).output(Pages),
  /** Returns watermarked pages, and tells the document's owner that it was opened. */
  openShared: defineRoute('POST', '/shared-documents/{id}/open').input(ById).output(Pages),
  verifyVaultPassword: defineRoute('POST', '/vault/verify-password').input(VaultCredentials).output(NoContent),
};

export const collections = { documents: Document, documentAccess: DocumentAccess };

export const errorStatuses = {
  DOCUMENT_IN_USE: 409,
  FILE_DAMAGED: 422,
  FILE_NOT_ALLOWED: 422,
  IMAGE_TOO_LARGE: 422,
  PDF_PASSWORD_INVALID: 422,
  PDF_PASSWORD_REQUIRED: 422,
  PDF_TOO_LONG: 422,
  STORAGE_FULL: 422,
  UPLOAD_ALREADY_RECEIVED: 409,
  UPLOAD_LIMIT_REACHED: 429,
  URL_EXPIRED: 410,
};
