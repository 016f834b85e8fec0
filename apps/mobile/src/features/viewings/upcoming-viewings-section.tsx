import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useUpcomingViewings } from './use-upcoming-viewings';
import { useViewingFormat } from './use-viewing-format';

// A professional finds the rest under each listing.
const MAX_OWNER_ROW_COUNT = 3;

export function UpcomingViewingsSection(): ReactNode {
  const { t } = useTranslation();
  const isRenter = useUser().role === 'renter';
  const formatViewing = useViewingFormat();
  const viewings = useUpcomingViewings()?.slice(0, isRenter ? undefined : MAX_OWNER_ROW_COUNT);
  if (!viewings?.length) {
    return null;
  }
  return (
    <Section title={t('viewings.upcoming')}>
      <RowGroup>
        {viewings.map((viewing) => (
          <ListRow
            key={viewing.id}
            icon={viewing.videoUrl ? 'videocam-outline' : 'calendar-outline'}
            {...formatViewing(
              viewing,
              isRenter ? viewing.listingTitle : `${viewing.renterName} · ${viewing.listingTitle}`,
            )}
            onPress={() =>
              router.navigate(isRenter ? `/viewings/${viewing.id}` : `/my-listings/${viewing.listingId}/viewings`)
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
