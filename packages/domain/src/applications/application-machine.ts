import { setup } from 'xstate';
import { canTransition, getNextStatus } from '../values/index.ts';
import type { ApplicationStatus } from './schemas.ts';

export type ApplicationEvent = 'submit' | 'shortlist' | 'offer' | 'retractOffer' | 'lease' | 'decline' | 'withdraw';

export const OPEN_APPLICATION_STATUSES: ApplicationStatus[] = ['draft', 'submitted', 'shortlisted', 'offered'];
export const CLOSED_APPLICATION_STATUSES: ApplicationStatus[] = ['declined', 'withdrawn', 'leased'];

const closingTransitions = { decline: 'declined', withdraw: 'withdrawn' } as const;

const applicationMachine = setup({}).createMachine({
  id: 'application',
  initial: 'draft',
  states: {
    draft: { on: { submit: 'submitted', ...closingTransitions } },
    submitted: { on: { shortlist: 'shortlisted', offer: 'offered', ...closingTransitions } },
    shortlisted: { on: { offer: 'offered', ...closingTransitions } },
    offered: { on: { lease: 'leased', retractOffer: 'shortlisted', ...closingTransitions } },
    declined: {},
    withdrawn: {},
    leased: {},
  },
});

export function canApplyApplicationEvent(status: ApplicationStatus, event: ApplicationEvent): boolean {
  return canTransition(applicationMachine, status, event);
}

export function getNextApplicationStatus(status: ApplicationStatus, event: ApplicationEvent): ApplicationStatus {
  return getNextStatus(applicationMachine, status, event);
}

/** Tells whether the application closed without a lease, which ends the owner's access to the renter's details. */
export function isUnsuccessfulStatus(status: ApplicationStatus): status is 'declined' | 'withdrawn' {
  return status === 'declined' || status === 'withdrawn';
}
