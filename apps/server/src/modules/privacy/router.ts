import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { partyApi } from '../accounts/authorize.ts';
import { deleteAccount } from './delete-account.ts';
import { ACCOUNT_EXPORT_PATH } from './export-route.ts';

export const router = {
  createExportUrl: partyApi.privacy.createExportUrl.handler(({ context }) => ({
    url: createSignedUrl(context, 'GET', `${ACCOUNT_EXPORT_PATH}/${context.session.id}`),
  })),
  deleteAccount: partyApi.privacy.deleteAccount.handler(({ context, input }) => deleteAccount(context, input.code)),
};
