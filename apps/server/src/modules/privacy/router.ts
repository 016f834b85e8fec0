import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { partyApi } from '../accounts/authorize.ts';
import { deleteAccount } from './delete-account.ts';

export const router = {
  createExportUrl: partyApi.privacy.createExportUrl.handler(({ context }) => ({
    url: createSignedUrl(context, 'GET', `/files/account-exports/${context.session.id}`),
  })),
  deleteAccount: partyApi.privacy.deleteAccount.handler(({ context, input }) => deleteAccount(context, input.code)),
};
