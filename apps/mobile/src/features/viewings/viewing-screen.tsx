import type { Viewing } from '@rental/domain/viewings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';
import { RowGroup } from '../../ui/card';
import { DestructiveButton } from '../../ui/destructive-action';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { ListingRow } from '../listings/listing-row';
import { MapRow } from '../listings/map-row';
import { useListing } from '../listings/use-listing';
import { useViewingFormat } from './use-viewing-format';

function ListingRows({ viewing: { listingId, listingTitle } }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  const { listing } = useListing(listingId);
  const openListing = (): void => router.dismissTo(`/listings/${listingId}`);

  if (listing !== undefined && listing?.status !== 'active') {
    return (
      <RowGroup>
        <ListRow icon="home-outline" title={listingTitle} subtitle={t('listings.detail.gone')} />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {listing ? (
        <ListingRow listing={listing} onPress={openListing} />
      ) : (
        <ListRow icon="home-outline" title={listingTitle} onPress={openListing} />
      )}
      <ListRow
        icon="chatbubble-outline"
        title={t('viewings.booking.ask')}
        onPress={() => router.navigate(`/listing-conversation/${listingId}`)}
      />
      <ListRow
        icon="calendar-outline"
        title={t('viewings.detail.move')}
        onPress={() => router.navigate(`/book-viewing/${listingId}`)}
      />
    </RowGroup>
  );
}

function VenueRow({ viewing: { videoUrl, address } }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  if (!videoUrl) {
    return <MapRow address={address} />;
  }
  return (
    <ListRow
      icon="videocam-outline"
      title={t('viewings.detail.join')}
      subtitle={videoUrl}
      onPress={() => links.openUrl(videoUrl)}
    />
  );
}

export function ViewingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatViewing = useViewingFormat();
  const viewing = useRecord('viewings', id);
  const cancel = useCommand((api) => api.viewings.cancel({ id }));
  const cancelQuestion = t('viewings.detail.cancel', { returnObjects: true });

  if (!viewing) {
    return <FallbackScreen isMissing={viewing === null} />;
  }

  const { status, videoUrl, address, endsAt } = viewing;
  const { title, subtitle } = formatViewing(viewing, videoUrl ? t('viewings.video') : address);
  const isUpcoming = status === 'booked' && endsAt > clock.now().toISOString();

  return (
    <Screen title={t('viewings.detail.title')}>
      <Column gap="sm">
        <StatusChip tone={status === 'booked' ? 'accent' : 'neutral'} label={t(`viewings.detail.${status}`)} />
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="neutral">{subtitle}</Text>
      </Column>
      {isUpcoming && (
        <RowGroup>
          <VenueRow viewing={viewing} />
        </RowGroup>
      )}
      <ListingRows viewing={viewing} />
      {isUpcoming && <DestructiveButton question={cancelQuestion} command={cancel} />}
    </Screen>
  );
}
