import type { Viewing, ViewingSlot } from '@rental/domain/viewings';
import type { Generated } from 'kysely';

export interface Tables {
  viewingSlot: ViewingSlot & { isCancelled: boolean };
  viewing: Pick<Viewing, 'id' | 'slotId' | 'renterId' | 'status' | 'renterName' | 'listingTitle' | 'address'> & {
    revision: Generated<number>;
    isReminded: Generated<boolean>;
  };
}
