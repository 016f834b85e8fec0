import type { ViewingSlot } from '@rental/domain/viewings';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord, useRecords } from '../../data/use-records';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { SlotSheet } from './slot-sheet';
import { LATEST_FIRST, useUpcoming } from './use-upcoming-viewings';
import { useViewingFormat } from './use-viewing-format';

function SlotRow({ slot }: { slot: ViewingSlot }): ReactNode {
  const { id, videoUrl, bookedCount, capacity } = slot;
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const rowText = useViewingFormat()(slot, t(videoUrl ? 'viewings.video' : 'viewings.inPerson'));
  const viewings = useRecords('viewings', { where: { slotId: id, status: 'booked' } });
  const cancel = useCommand((api) => api.viewings.cancelSlot({ id }));
  const cancelButton = (
    <IconButton
      icon="trash-outline"
      label={t('viewings.slots.cancelLabel', { time: rowText.title })}
      onPress={() => confirmAction(t('viewings.slots.cancel', { returnObjects: true }), cancel.run)}
    />
  );
  return (
    <ListRow {...rowText} icon={videoUrl ? 'videocam-outline' : 'walk-outline'} trailing={cancelButton}>
      <StatusChip
        tone={bookedCount > 0 ? 'accent' : 'neutral'}
        label={t('viewings.slots.booked', { bookedCount, capacity })}
      />
      {viewings?.map((viewing) => (
        <Text key={viewing.id}>{viewing.renterName}</Text>
      ))}
      <ErrorBanner error={cancel.error} />
    </ListRow>
  );
}

export function SlotsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const listing = useRecord('listings', id);
  const slots = useUpcoming(useRecords('viewingSlots', { where: { listingId: id }, ...LATEST_FIRST }));

  if (!listing) {
    return <FallbackScreen isMissing={listing === null} />;
  }
  return (
    <Screen
      title={t('viewings.title')}
      layout="fixed"
      footer={
        listing.status === 'active' && <Button label={t('viewings.slots.add')} onPress={() => setIsAdding(true)} />
      }
    >
      <List
        items={slots}
        renderItem={(slot) => <SlotRow slot={slot} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t('viewings.slots.emptyTitle')}
            message={t('viewings.slots.emptyMessage')}
          />
        }
      />
      {isAdding && <SlotSheet listing={listing} previousSlot={slots?.at(-1)} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
