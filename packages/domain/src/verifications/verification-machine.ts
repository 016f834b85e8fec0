import { setup } from 'xstate';
import { getNextStatus } from '../values/index.ts';
import type { VerificationStatus } from './schemas.ts';

export type VerificationEvent = 'approve' | 'reject' | 'revoke';

// A resubmission is a new verification, so that each decision stays on record.
const verificationMachine = setup({}).createMachine({
  id: 'verification',
  initial: 'pending',
  states: {
    pending: { on: { approve: 'approved', reject: 'rejected' } },
    approved: { on: { revoke: 'revoked' } },
    rejected: {},
    revoked: {},
  },
});

export function getNextVerificationStatus(status: VerificationStatus, event: VerificationEvent): VerificationStatus {
  return getNextStatus(verificationMachine, status, event);
}
