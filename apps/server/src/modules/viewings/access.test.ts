import { randomUUID } from 'node:crypto';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { bookSlot, buildSlotInput, createSlot } from '@rental/server/testing/factories/viewings';
import { ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

const createListingSlot = async ({ professional }) => createSlot(professional, await createActiveListing(professional));

describeRouteAccess('viewings', {
  createSlot: {
    allowed: ['professional'],
    createInput: async ({ professional }) => buildSlotInput(await createActiveListing(professional)),
  },
  cancelSlot: { allowed: ['professional'], createInput: createListingSlot },
  listOpenSlots: { allowed: ALL_RENTERS, createInput: createListingSlot },
  book: {
    allowed: ALL_RENTERS,
    createInput: async (parties) => ({ id: randomUUID(), slotId: (await createListingSlot(parties)).id }),
  },
  cancel: {
    allowed: ['renter'],
    createInput: async (parties) => bookSlot(parties.renter, await createListingSlot(parties)),
  },
});
