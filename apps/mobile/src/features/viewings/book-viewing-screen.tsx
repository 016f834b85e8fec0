import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../data/use-cached-query';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { RadioCard } from '../../ui/radio-card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useViewingFormat } from './use-viewing-format';

export function BookViewingScreen(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatViewing = useViewingFormat();
  const [id] = useState(runtime.services.createId);
  const [slotId, setSlotId] = useState('');
  const {
    data: slots,
    error,
    refetch,
  } = useCachedQuery(`slots:${listingId}`, () => runtime.api.viewings.listOpenSlots({ listingId }));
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

  const hasSelection = slots.some((slot) => slot.id === slotId);
  const footer = (
    <>
      <ErrorBanner error={book.error} />
      <Button
        label={t('viewings.booking.submit')}
        isDisabled={!hasSelection}
        isBusy={book.isRunning}
        onPress={book.run}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer} onRefresh={refetch}>
      <Text color="neutral">{t('viewings.booking.hint')}</Text>
      <Column role="radiogroup">
        {slots.map((slot) => (
          <RadioCard
            key={slot.id}
            icon={slot.isVideo ? 'videocam-outline' : 'walk-outline'}
            {...formatViewing(slot, t(slot.isVideo ? 'viewings.video' : 'viewings.inPerson'))}
            isSelected={slot.id === slotId}
            onPress={() => setSlotId(slot.id)}
          />
        ))}
      </Column>
    </Screen>
  );
}
