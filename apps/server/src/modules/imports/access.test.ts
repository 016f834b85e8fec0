import { createImportInput, importTable } from '@rental/server/testing/factories/imports';
import { ALL_PROFESSIONALS, describeRouteAccess } from '@rental/server/testing/route-access';

const uploadRule = { allowed: ['professional'], createInput: ({ professional }) => createImportInput(professional) };

describeRouteAccess('imports', {
  inspect: uploadRule,
  preview: uploadRule,
  start: uploadRule,
  get: {
    allowed: ['professional'],
    createInput: async ({ professional }) => ({ id: (await importTable(professional)).id }),
  },
  listRecent: { allowed: ALL_PROFESSIONALS },
  publishDrafts: {
    allowed: ['professional'],
    createInput: async ({ professional }) => ({ importId: (await importTable(professional)).id }),
  },
  getExportUrl: { allowed: ALL_PROFESSIONALS },
});
