import { setup } from 'xstate';
import { canTransition, getNextStatus } from '../values/index.ts';
import type { ListingStatus } from './schemas.ts';

export type ListingEvent = 'publish' | 'archive' | 'let';

const listingMachine = setup({}).createMachine({
  id: 'listing',
  initial: 'draft',
  states: {
    draft: { on: { publish: 'active' } },
    active: { on: { archive: 'archived', let: 'let' } },
    let: { on: { publish: 'active', archive: 'archived' } },
    archived: { on: { publish: 'active' } },
  },
});

export function canApplyListingEvent(status: ListingStatus, event: ListingEvent): boolean {
  return canTransition(listingMachine, status, event);
}

export function getNextListingStatus(status: ListingStatus, event: ListingEvent): ListingStatus {
  return getNextStatus(listingMachine, status, event);
}
