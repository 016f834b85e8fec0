import type { Viewing } from '@rental/domain/viewings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { useViewingFormat } from './use-viewing-format';

export function ViewingRow({ viewing }: { viewing: Viewing }): ReactNode {
  const { id, slotId, listingId, listingTitle, videoUrl } = viewing;
  const { t } = useTranslation();
  const isRenter = useUser().role === 'renter';
  const formatViewing = useViewingFormat();
  // Only the owner has the slot.
  const slot = useRecord('viewingSlots', slotId);
  const bookedText = slot
    ? t('viewings.slots.booked', { bookedCount: slot.bookedCount, capacity: slot.capacity })
    : undefined;

  return (
    <ListRow
      icon={videoUrl ? 'videocam-outline' : 'calendar-outline'}
      {...formatViewing(viewing, listingTitle)}
      statusText={bookedText}
      onPress={() => router.navigate(isRenter ? `/viewings/${id}` : `/my-listings/${listingId}/viewings`)}
    >
      {bookedText !== undefined && <StatusChip tone="accent" label={bookedText} />}
    </ListRow>
  );
}
