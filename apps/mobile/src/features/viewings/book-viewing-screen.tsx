import type { OpenSlot } from '@rental/domain/viewings';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../data/use-cached-query';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ListingRow } from '../listings/listing-row';
import { useListing } from '../listings/use-listing';
import { SlotPicker } from './slot-picker';
import { useViewingFormat } from './use-viewing-format';

function SlotSummary({ slot }: { slot: OpenSlot }): ReactNode {
  const { t } = useTranslation();
  const formatViewing = useViewingFormat();
  const { title, subtitle } = formatViewing(slot, t(slot.isVideo ? 'viewings.video' : 'viewings.inPerson'));
  return (
    <Column gap="none">
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="neutral">
        {subtitle}
      </Text>
    </Column>
  );
}

export function BookViewingScreen(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [id] = useState(runtime.services.createId);
  const [slotId, setSlotId] = useState('');
  const query = useCachedQuery(`slots:${listingId}`, () => runtime.api.viewings.listOpenSlots({ listingId }));
  const { data: slots, error, refetch } = query;
  const { listing } = useListing(listingId);
  const book = useCommand((api) => api.viewings.book({ id, slotId }), {
    onError: () => refetch(),
    onSuccess(viewing) {
      runtime.services.playSuccessHaptic();
      router.dismissTo(`/viewings/${viewing.id}`);
    },
  });
  const title = t('viewings.booking.title');

  if (!slots) {
    return <FallbackScreen title={title} error={error} onRetry={refetch} />;
  }
  if (slots.length === 0) {
    return (
      <Screen title={title} onRefresh={refetch}>
        <ErrorBanner error={book.error} />
        <EmptyState
          icon="calendar-outline"
          title={t('viewings.booking.emptyTitle')}
          message={t('viewings.booking.emptyMessage')}
          action={{
            label: t('viewings.booking.ask'),
            onPress: () => router.replace(`/listing-conversation/${listingId}`),
          }}
        />
      </Screen>
    );
  }

  const selectedSlot = slots.find((slot) => slot.id === slotId);
  const footer = (
    <>
      <ErrorBanner error={book.error} />
      {selectedSlot && <SlotSummary slot={selectedSlot} />}
      <Button
        label={t('viewings.booking.submit')}
        isDisabled={!selectedSlot}
        isBusy={book.isRunning}
        onPress={book.run}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer} onRefresh={refetch}>
      {listing && (
        <RowGroup>
          <ListingRow listing={listing} />
        </RowGroup>
      )}
      <SlotPicker slots={slots} selectedId={slotId} onSelect={setSlotId} />
      <Text variant="caption" color="neutral">
        {t('viewings.booking.hint')}
      </Text>
    </Screen>
  );
}
