import { canApplyListingEvent, type Listing } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Banner } from '../../ui/banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { TextButton } from '../../ui/text-button';
import { ListingApplicantsSection } from '../applications/listing-applicants-section';
import { useLatestTenancy } from '../tenancies/use-latest-tenancy';
import { LettingRows } from './letting-rows';
import { ListingActions } from './listing-actions';
import { ListingHeadline } from './listing-headline';
import { ListingPhoto } from './listing-photo';
import { ListingStatusChip } from './listing-status-chip';
import { PublishFooter } from './publish-footer';
import { ShareButton } from './share-button';

function CoverPhoto({ listing: { id, photoIds, coverThumbhash } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  if (photoIds.length === 0) {
    const action = { label: t('listings.photos.add'), onPress: () => router.navigate(`/my-listings/${id}/edit`) };
    return <Banner tone="neutral" icon="camera-outline" message={t('listings.photos.missing')} action={action} />;
  }
  return <ListingPhoto photoId={photoIds[0]} thumbhash={coverThumbhash} size="card" style={{ aspectRatio: 2 }} />;
}

export function ManageListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const listing = useRecord('listings', id);
  const tenancy = useLatestTenancy(id);

  if (!listing || tenancy === undefined) {
    return <FallbackScreen isMissing={listing === null} />;
  }

  return (
    <Screen
      title={t('listings.detail.title')}
      headerAction={
        <Row gap="none">
          {listing.status === 'active' && <ShareButton listingId={id} />}
          <TextButton label={t('common.edit')} onPress={() => router.navigate(`/my-listings/${id}/edit`)} />
        </Row>
      }
      footer={canApplyListingEvent(listing.status, 'publish') && <PublishFooter listing={listing} tenancy={tenancy} />}
    >
      <Column>
        <CoverPhoto listing={listing} />
        <ListingHeadline listing={listing} badge={<ListingStatusChip status={listing.status} />} />
      </Column>
      <LettingRows listing={listing} tenancy={tenancy} />
      <ListingApplicantsSection listing={listing} />
      <ListingActions listing={listing} />
    </Screen>
  );
}
