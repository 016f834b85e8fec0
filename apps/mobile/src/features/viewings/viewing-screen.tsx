import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { MapRow } from '../listings/map-row';
import { useListing } from '../listings/use-listing';
import { useViewingFormat } from './use-viewing-format';

function ListingLinks({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { listing } = useListing(listingId);
  if (listing !== undefined && listing?.status !== 'active') {
    return <Banner tone="neutral" message={t('listings.detail.gone')} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon="home-outline"
        title={t('viewings.detail.openListing')}
        onPress={() => router.dismissTo(`/listings/${listingId}`)}
      />
      <ListRow
        icon="calendar-outline"
        title={t('viewings.detail.move')}
        onPress={() => router.navigate(`/book-viewing/${listingId}`)}
      />
    </RowGroup>
  );
}

export function ViewingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { links, clock } = useServices();
  const formatViewing = useViewingFormat();
  const confirmAction = useConfirm();
  const viewing = useRecord('viewings', id);
  const cancel = useCommand((api) => api.viewings.cancel({ id }));
  const cancelQuestion = t('viewings.detail.cancel', { returnObjects: true });

  if (!viewing) {
    return <FallbackScreen isMissing={viewing === null} />;
  }
  const { status, videoUrl, address } = viewing;
  const { title, subtitle } = formatViewing(viewing, videoUrl ? t('viewings.video') : address);
  return (
    <Screen title={t('viewings.detail.title')}>
      <Column gap="sm">
        <StatusChip tone={status === 'booked' ? 'accent' : 'neutral'} label={t(`viewings.detail.${status}`)} />
        <Text variant="title">{title}</Text>
        <Text variant="strong">{viewing.listingTitle}</Text>
        <Text color="neutral">{subtitle}</Text>
      </Column>
      <ListingLinks listingId={viewing.listingId} />
      {status === 'booked' && viewing.endsAt > clock.now().toISOString() && (
        <RowGroup>
          {videoUrl ? (
            <ListRow
              icon="videocam-outline"
              title={t('viewings.detail.join')}
              subtitle={videoUrl}
              onPress={() => links.openUrl(videoUrl)}
            />
          ) : (
            <MapRow address={address} />
          )}
          <ListRow
            isDestructive
            icon="close-circle-outline"
            title={cancelQuestion.confirmLabel}
            trailing={null}
            onPress={() => confirmAction(cancelQuestion, cancel.run)}
          />
        </RowGroup>
      )}
      <ErrorBanner error={cancel.error} />
    </Screen>
  );
}
