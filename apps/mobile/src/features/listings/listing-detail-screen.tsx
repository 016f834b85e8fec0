import { formatListingAddress } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { RowGroup } from '../../ui/card';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ApplyButton } from '../applications/apply-button';
import { SaveButton } from '../matches/save-button';
import { useMarkActions } from '../matches/use-mark-actions';
import { ReportListingButton } from '../moderation/report-listing-button';
import { ListingViewingRow } from '../viewings/listing-viewing-row';
import { ListingFacts } from './listing-facts';
import { ListingHeadline } from './listing-headline';
import { MapRow } from './map-row';
import { PhotoGallery } from './photo-gallery';
import { ShareButton } from './share-button';
import { useListing } from './use-listing';
import { VerifiedBadge } from './verified-badge';

export function ListingDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const isRenter = useUser().role === 'renter';
  const { listing, error, refetch } = useListing(id);
  const markActions = useMarkActions();

  if (!listing) {
    return (
      <FallbackScreen title={t('listings.detail.title')} isMissing={listing === null} error={error} onRetry={refetch} />
    );
  }
  const isActive = listing.status === 'active';
  const headerAction = (
    <Row gap="none">
      <ShareButton listingId={id} />
      {isRenter && <SaveButton listing={listing} markActions={markActions} />}
    </Row>
  );
  const footer = (
    <>
      {markActions.notice}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('listings.detail.message')}
          onPress={() => router.navigate(`/listing-conversation/${id}`)}
        />
        <ApplyButton listing={listing} />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      footer={isRenter && isActive && footer}
      headerAction={isActive && headerAction}
      title={t('listings.detail.title')}
      layout="edge-to-edge"
      onRefresh={refetch}
    >
      <PhotoGallery listing={listing} />
      <Column gap="xl" padding="lg">
        {!isActive && listing.status !== 'draft' && <Banner tone="neutral" message={t('listings.detail.gone')} />}
        <ListingHeadline listing={listing} />
        <RowGroup>
          <ListRow
            title={listing.ownerName}
            subtitle={t(listing.isOwnerVerified ? 'listings.detail.ownerVerified' : 'listings.detail.ownerUnverified')}
            leading={<Avatar name={listing.ownerName} />}
          >
            {listing.isOwnerVerified && <VerifiedBadge />}
          </ListRow>
          {isRenter && isActive && <ListingViewingRow listingId={id} />}
          <MapRow address={`${formatListingAddress(listing)}, ${listing.city.region}`} />
        </RowGroup>
        <ListingFacts listing={listing} />
        {isRenter && <ReportListingButton listing={listing} />}
      </Column>
    </Screen>
  );
}
