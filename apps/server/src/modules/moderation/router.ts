import { verifierApi } from '../accounts/authorize.ts';
import { approveVerification } from './approve-verification.ts';

export const router = {
  approveVerification: verifierApi.moderation.approveVerification.handler(({ context, input }) =>
    approveVerification(context, input.id),
  ),
};
