import { createImportInput, importTable } from '@rental/server/testing/factories/imports';
import { ALL_PROFESSIONALS, describeRouteAccess } from '@rental/server/testing/route-access';

const uploadRule = { allowed: ['professional'], createInput: ({ professional }) => createImportInput(professional) };
const importRule = {
  allowed: ['professional'],
  createInput: async ({ professional }) => ({ id: (await importTable(professional)).id }),
};

describeRouteAccess('imports', {
  inspect: uploadRule,
  preview: uploadRule,
  start: uploadRule,
  get: importRule,
  listRecent: { allowed: ALL_PROFESSIONALS },
  publishDrafts: {
    allowed: ['professional'],
    createInput: async ({ professional }) => ({ importId: (await importTable(professional)).id }),
  },
  deleteDrafts: importRule,
  getExportUrl: { allowed: ALL_PROFESSIONALS },
});
