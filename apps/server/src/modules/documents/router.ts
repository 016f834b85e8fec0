import { partyApi } from '../accounts/authorize.ts';
import { confirmDocument } from './confirm-document.ts';
import { createUpload } from './create-upload.ts';

export const router = {
  createUpload: partyApi.documents.createUpload.handler(({ context, input }) => createUpload(context, input.id)),
  confirm: partyApi.documents.confirm.handler(({ context, input }) => confirmDocument(context, input)),
};
