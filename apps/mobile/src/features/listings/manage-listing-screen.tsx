import { canApplyListingEvent } from '@rental/domain/listings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ListingApplicantsSection } from '../applications/listing-applicants-section';
import { ListingActions } from './listing-actions';
import { ListingHeadline } from './listing-headline';
import { ListingPhoto } from './listing-photo';
import { ListingStatusChip } from './listing-status-chip';
import { PublishButton } from './publish-button';

export function ManageListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const listing = useRecord('listings', id);

  if (!listing) {
    return <FallbackScreen isMissing={listing === null} />;
  }
  return (
    <Screen
      title={t('listings.detail.title')}
      footer={canApplyListingEvent(listing.status, 'publish') && <PublishButton listingId={id} />}
    >
      <Column>
        <ListingPhoto photoId={listing.photoIds[0]} thumbhash={listing.coverThumbhash} size="card" />
        <ListingHeadline listing={listing} badge={<ListingStatusChip status={listing.status} />} />
      </Column>
      <ListingApplicantsSection listing={listing} />
      <ListingActions listing={listing} />
    </Screen>
  );
}
