import { partyApi, professionalApi, renterApi } from '../accounts/authorize.ts';
import { declineLease } from './decline-lease.ts';
import { deleteTemplate } from './delete-template.ts';
import { markLeaseViewed } from './mark-lease-viewed.ts';
import { renewLease } from './renew-lease.ts';
import { saveTemplate } from './save-template.ts';
import { sendLease } from './send-lease.ts';
import { signLease } from './sign-lease.ts';
import { voidLease } from './void-lease.ts';

export const router = {
  send: professionalApi.leases.send.handler(({ context, input }) => sendLease(context, input)),
  renew: professionalApi.leases.renew.handler(({ context, input }) => renewLease(context, input)),
  markViewed: partyApi.leases.markViewed.handler(({ context, input }) => markLeaseViewed(context, input.id)),
  sign: partyApi.leases.sign.handler(({ context, input }) => signLease(context, input)),
  decline: renterApi.leases.decline.handler(({ context, input }) => declineLease(context, input.id)),
  void: professionalApi.leases.void.handler(({ context, input }) => voidLease(context, input.id)),
  saveTemplate: professionalApi.leases.saveTemplate.handler(({ context, input }) => saveTemplate(context, input)),
  deleteTemplate: professionalApi.leases.deleteTemplate.handler(({ context, input }) =>
    deleteTemplate(context, input.id),
  ),
};
