import { partyApi, userApi } from '../accounts/authorize.ts';
import { cancelUpload } from './cancel-upload.ts';
import { confirmDocument } from './confirm-document.ts';
import { createUpload } from './create-upload.ts';
import { deleteDocument } from './delete-document.ts';
import { getFileUrls, getPages } from './document-urls.ts';
import { openSharedDocument } from './open-shared-document.ts';
import { updateDocument } from './update-document.ts';
import { verifyVaultPassword } from './verify-vault-password.ts';

export const router = {
  createUpload: partyApi.documents.createUpload.handler(({ context, input }) => createUpload(context, input.id)),
  cancelUpload: partyApi.documents.cancelUpload.handler(({ context, input }) => cancelUpload(context, input.id)),
  confirm: partyApi.documents.confirm.handler(({ context, input }) => confirmDocument(context, input)),
  update: partyApi.documents.update.handler(({ context, input }) => updateDocument(context, input)),
  delete: partyApi.documents.delete.handler(({ context, input }) => deleteDocument(context, input.id)),
  getFileUrls: partyApi.documents.getFileUrls.handler(({ context, input }) => getFileUrls(context, input.id)),
  getPages: partyApi.documents.getPages.handler(({ context, input }) => getPages(context, input.id)),
  openShared: userApi.documents.openShared.handler(({ context, input }) => openSharedDocument(context, input.id)),
  verifyVaultPassword: partyApi.documents.verifyVaultPassword.handler(({ context, input }) =>
    verifyVaultPassword(context, input.password),
  ),
};
