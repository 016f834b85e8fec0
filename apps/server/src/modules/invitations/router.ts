import { professionalApi, renterApi } from '../accounts/authorize.ts';
import { dismissInvitation } from './dismiss-invitation.ts';
import { listRenters } from './list-renters.ts';
import { sendInvitation } from './send-invitation.ts';

export const router = {
  listRenters: professionalApi.invitations.listRenters.handler(({ context, input }) =>
    listRenters(context, input.listingId),
  ),
  send: professionalApi.invitations.send.handler(({ context, input }) => sendInvitation(context, input)),
  dismiss: renterApi.invitations.dismiss.handler(({ context, input }) => dismissInvitation(context, input.id)),
};
