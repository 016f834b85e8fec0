import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ErrorState } from '../../ui/error-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ApplyButton } from '../applications/apply-button';
import { ReportListingButton } from '../moderation/report-listing-button';
import { ListingFacts } from './listing-facts';
import { ListingHeadline } from './listing-headline';
import { PhotoGallery } from './photo-gallery';
import { useListing } from './use-listing';
import { VerifiedBadge } from './verified-badge';

export function ListingDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const isRenter = useUser().role === 'renter';
  const { listing, error, refetch } = useListing(id);

  if (listing === undefined && error) {
    return (
      <Screen title={t('listings.detail.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!listing) {
    return <FallbackScreen isMissing={listing === null} />;
  }
  const footer = (
    <Row>
      <Button
        flex={1}
        variant="secondary"
        label={t('listings.detail.message')}
        onPress={() => router.navigate(`/listing-conversation/${id}`)}
      />
      <ApplyButton listing={listing} />
    </Row>
  );
  return (
    <Screen
      footer={isRenter && listing.status === 'active' && footer}
      title={listing.district || listing.city.name}
      layout="edge-to-edge"
      onRefresh={refetch}
    >
      <PhotoGallery listing={listing} />
      <Column gap="xl" padding="lg">
        {listing.status !== 'active' && listing.status !== 'draft' && (
          <Banner tone="neutral" message={t('listings.detail.gone')} />
        )}
        <ListingHeadline listing={listing} />
        <RowGroup>
          <ListRow
            title={listing.ownerName}
            subtitle={t(listing.isOwnerVerified ? 'listings.detail.ownerVerified' : 'listings.detail.ownerUnverified')}
            leading={<Avatar name={listing.ownerName} />}
            trailing={listing.isOwnerVerified && <VerifiedBadge />}
          />
        </RowGroup>
        <ListingFacts listing={listing} />
        {isRenter && <ReportListingButton listing={listing} />}
      </Column>
    </Screen>
  );
}
