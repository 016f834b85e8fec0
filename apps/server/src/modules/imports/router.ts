import { requireFound } from '../../infrastructure/api-error.ts';
import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { professionalApi } from '../accounts/authorize.ts';
import { readUpload } from '../documents/read-upload.ts';
import { deleteDrafts } from './delete-drafts.ts';
import { LISTING_EXPORT_PATH } from './file-routes.ts';
import { previewImport } from './preview-import.ts';
import { publishDrafts } from './publish-drafts.ts';
import { findImportReport, findRecentImports } from './queries.ts';
import { startImport } from './start-import.ts';

export const router = {
  inspect: professionalApi.imports.inspect.handler(async ({ context, input }) =>
    context.media.run('inspectTable', async () => ({
      content: await readUpload(context, input.id),
      hasHeader: input.hasHeader,
    })),
  ),
  preview: professionalApi.imports.preview.handler(({ context, input }) => previewImport(context, input)),
  start: professionalApi.imports.start.handler(({ context, input }) => startImport(context, input)),
  get: professionalApi.imports.get.handler(async ({ context, input }) =>
    requireFound(await findImportReport(context.database, input.id, context.user.id), 'Import', input.id),
  ),
  listRecent: professionalApi.imports.listRecent.handler(({ context }) =>
    findRecentImports(context.database, context.user.id),
  ),
  publishDrafts: professionalApi.imports.publishDrafts.handler(({ context, input }) =>
    publishDrafts(context, input.importId),
  ),
  deleteDrafts: professionalApi.imports.deleteDrafts.handler(({ context, input }) => deleteDrafts(context, input.id)),
  getExportUrl: professionalApi.imports.getExportUrl.handler(({ context }) => ({
    url: createSignedUrl(context, 'GET', `${LISTING_EXPORT_PATH}/${context.user.id}`),
  })),
};
