import { createActiveListing } from '@rental/server/testing/factories/listings';
import { bookSlot, createSlot } from '@rental/server/testing/factories/viewings';
import { selectRecords, selectUsers } from './select-arguments.ts';

async function inviteRenters(professional) {
  const { id: listingId } = await createActiveListing(professional);
  for (const { id: summaryId } of await professional.api.invitations.listRenters({ listingId })) {
    await professional.api.invitations.send({ listingId, summaryId });
  }
}

export function listViewingCommands({ renters, professionals }) {
  const slots = selectRecords(professionals, 'viewingSlots');
  return {
    createSlot: [selectRecords(professionals, 'listings', ['active']), (user, listing) => createSlot(user, listing)],
    bookSlot: [
      slots.flatMap(([, slot]) => renters.map((renter) => [renter, slot])),
      (renter, slot) => bookSlot(renter, slot),
    ],
    cancelViewing: [selectRecords(renters, 'viewings'), ({ api }, { id }) => api.viewings.cancel({ id })],
    cancelSlot: [slots, ({ api }, { id }) => api.viewings.cancelSlot({ id })],
    inviteRenters: [selectUsers(professionals), inviteRenters],
    dismissInvitation: [selectRecords(renters, 'invitations'), ({ api }, { id }) => api.invitations.dismiss({ id })],
  };
}
