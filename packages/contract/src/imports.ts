import { ImportPreview, ImportReport, ImportSettings, ListingImport, TableSummary } from '@rental/domain/imports';
import { createTextSchema, Id, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

// An import has the id of its upload.
const ImportInput = ImportSettings.merge({ id: Id });

export const routes = {
  inspect: defineRoute('POST', '/imports/{id}/inspect')
    .input(type({ id: Id, 'hasHeader?': 'boolean' }))
    .output(TableSummary),
  preview: defineRoute('POST', '/imports/{id}/preview').input(ImportInput).output(ImportPreview),
  start: defineRoute('POST', '/imports')
    .input(ImportInput.merge({ fileName: createTextSchema(1, 255) }))
    .output(NoContent),
  get: defineRoute('GET', '/imports/{id}').input(ById).output(ImportReport),
  listRecent: defineRoute('GET', '/imports').output(ListingImport.array()),
  /** Publishes the caller's drafts: those of one import, or all of them. */
  publishDrafts: defineRoute('POST', '/drafts/publish')
    .input(type({ 'importId?': Id }))
    .output(NoContent),
  deleteDrafts: defineRoute('DELETE', '/imports/{id}/drafts').input(ById).output(NoContent),
  getExportUrl: defineRoute('GET', '/listing-export').output(type({ url: 'string' })),
};

export const errorStatuses = {
  IMPORT_EMPTY: 422,
  IMPORT_TOO_LARGE: 422,
  IMPORT_TOO_MANY_COLUMNS: 422,
  IMPORT_TOO_MANY_ROWS: 422,
  IMPORT_UNREADABLE: 422,
};
