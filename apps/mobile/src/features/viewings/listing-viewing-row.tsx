import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useUpcomingViewings } from './use-upcoming';
import { useViewingFormat } from './use-viewing-format';

/** Leads a renter to their viewing of the listing, or to booking one. */
export function ListingViewingRow({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const formatViewing = useViewingFormat();
  const viewing = useUpcomingViewings(listingId).viewings?.[0];
  return (
    <ListRow
      icon="calendar-outline"
      {...(viewing ? formatViewing(viewing, t('viewings.detail.title')) : { title: t('viewings.booking.title') })}
      onPress={() => router.navigate(viewing ? `/viewings/${viewing.id}` : `/book-viewing/${listingId}`)}
    />
  );
}
