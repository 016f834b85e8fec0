import { Document, DocumentCategory, DocumentName } from '@rental/domain/documents';
import { Id, type } from '@rental/domain/values';
import { ById, defineRoute } from './define-route.ts';

export const routes = {
  createUpload: defineRoute('POST', '/uploads')
    .input(ById)
    .output(type({ url: 'string' })),
  confirm: defineRoute('POST', '/documents')
    .input(type({ id: Id, category: DocumentCategory, name: DocumentName }))
    .output(Document),
};

export const collections = { documents: Document };

export const errorStatuses = {
  FILE_DAMAGED: 422,
  FILE_NOT_ALLOWED: 422,
  IMAGE_TOO_LARGE: 422,
  PDF_PASSWORD_REQUIRED: 422,
  PDF_TOO_LONG: 422,
  STORAGE_FULL: 422,
  UPLOAD_ALREADY_RECEIVED: 409,
  URL_EXPIRED: 410,
};
