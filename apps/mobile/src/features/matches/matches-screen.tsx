import type { SearchPreference } from '@rental/domain/matches';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { NotificationsButton } from '../notifications/notifications-button';
import { FilterButton } from './filter-button';
import { FilterSheet } from './filter-sheet';
import { ListingCard } from './listing-card';
import { OnboardingScreen } from './onboarding-screen';
import { SuggestionsSection } from './suggestions-section';
import { useMarkActions } from './use-mark-actions';
import { useMatches } from './use-matches';

const FEW_MATCHES_COUNT = 10;

function MatchResultsScreen({ preference }: { preference: SearchPreference }): ReactNode {
  const { t } = useTranslation();
  const [isFiltering, setIsFiltering] = useState(false);
  const matches = useMatches(preference);
  const markActions = useMarkActions();
  const hiddenIds = new Set(useRecords('listingMarks', { where: { kind: 'hidden' } })?.map(({ id }) => id));
  const listings = matches.listings?.filter(({ id }) => !hiddenIds.has(id));
  const hasFewMatches = matches.isComplete && (listings?.length ?? 0) < FEW_MATCHES_COUNT;
  const hasFailed = listings === undefined && matches.error !== null;

  const noMatchesState = (
    <EmptyState
      icon="search-outline"
      title={t('matches.empty')}
      message={t('matches.emptyHint')}
      action={{ label: t('matches.editFilters'), onPress: () => setIsFiltering(true) }}
    />
  );

  const headerAction = (
    <Row gap="none">
      <IconButton icon="heart-outline" label={t('matches.marks.title')} onPress={() => router.navigate('/saved')} />
      <NotificationsButton />
    </Row>
  );
  return (
    <Screen title={t('navigation.tabs.matches')} layout="fixed" headerAction={headerAction} footer={markActions.notice}>
      <List
        items={hasFailed ? [] : listings}
        renderItem={(listing) => <ListingCard listing={listing} markActions={markActions} />}
        estimatedItemSize={380}
        hasDividers={false}
        header={<FilterButton preference={preference} onPress={() => setIsFiltering(true)} />}
        footer={
          <>
            {matches.isLoadingMore && <LoadingState />}
            {hasFewMatches && <SuggestionsSection preference={preference} />}
          </>
        }
        emptyState={hasFailed ? <ErrorState error={matches.error} onRetry={matches.refetch} /> : noMatchesState}
        onEndReached={matches.loadMore}
        onRefresh={matches.refetch}
      />
      {isFiltering && <FilterSheet preference={preference} onClose={() => setIsFiltering(false)} />}
    </Screen>
  );
}

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const preference = useRecord('preferences', useUser().id);
  if (preference === undefined) {
    return <FallbackScreen title={t('navigation.tabs.matches')} />;
  }
  return preference ? <MatchResultsScreen preference={preference} /> : <OnboardingScreen />;
}
