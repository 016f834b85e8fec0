import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { useUpcomingViewings } from './use-upcoming';
import { ViewingRow } from './viewing-row';

export function UpcomingViewingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { viewings, loadMore } = useUpcomingViewings();
  return (
    <Screen title={t('viewings.upcoming')} layout="fixed">
      <List
        items={viewings}
        onEndReached={loadMore}
        renderItem={(viewing) => <ViewingRow viewing={viewing} />}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={t('viewings.noneUpcoming')}
            message={t('viewings.noneUpcomingHint')}
            action={{ label: t('viewings.openListings'), onPress: () => router.dismissTo('/listings') }}
          />
        }
      />
    </Screen>
  );
}
