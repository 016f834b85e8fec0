import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { SlotRow } from './slot-row';
import { SlotSheet } from './slot-sheet';
import { useUpcomingSlots } from './use-upcoming';

export function SlotsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const listing = useRecord('listings', id);
  const slots = useUpcomingSlots(id);

  if (!listing || !slots) {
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
      <Column style={{ paddingHorizontal: spacing.lg }}>
        <RowGroup>
          <ListRow icon="home-outline" title={listing.title} onPress={() => router.dismissTo(`/my-listings/${id}`)} />
        </RowGroup>
      </Column>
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
      {isAdding && <SlotSheet listing={listing} previousSlot={slots.at(-1)} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
