import type { RenterSummary } from '@rental/domain/invitations';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../data/use-cached-query';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { joinFacts } from '../../ui/join-facts';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useHouseholdFacts } from '../profiles/use-household-facts';

function RenterRow({ listingId, summary }: { listingId: string; summary: RenterSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  // Kept here instead of refetching, which would move the row away under the user's finger.
  const [isSent, setIsSent] = useState(false);
  const invite = useCommand((api) => api.invitations.send({ listingId, summaryId: summary.id }), {
    onSuccess: () => setIsSent(true),
  });
  const householdFacts = useHouseholdFacts(summary);
  return (
    <ListRow
      title={t('invitations.renters.moveIn', { date: formatDate(summary.moveIn) })}
      subtitle={joinFacts(householdFacts)}
      trailing={
        summary.isInvited || isSent ? (
          <StatusChip tone="neutral" icon="checkmark" label={t('invitations.renters.invited')} />
        ) : (
          <Button
            variant="secondary"
            label={t('invitations.renters.invite')}
            isBusy={invite.isRunning}
            onPress={invite.run}
          />
        )
      }
    >
      {summary.isReadyToApply && <StatusChip tone="accent" label={t('invitations.renters.ready')} />}
      <ErrorBanner error={invite.error} />
    </ListRow>
  );
}

export function MatchingRentersScreen(): ReactNode {
  const { id: listingId } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { api } = useRuntime();
  const {
    data: summaries,
    error,
    refetch,
  } = useCachedQuery(`renters:${listingId}`, () => api.invitations.listRenters({ listingId }));
  const title = t('invitations.renters.title');

  if (!summaries) {
    return <FallbackScreen title={title} error={error} onRetry={refetch} />;
  }
  return (
    <Screen title={title} layout="fixed">
      <List
        items={summaries}
        renderItem={(summary) => <RenterRow listingId={listingId} summary={summary} />}
        header={summaries.length > 0 ? <Text color="neutral">{t('invitations.renters.hint')}</Text> : undefined}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('invitations.renters.emptyTitle')}
            message={t('invitations.renters.emptyMessage')}
          />
        }
        onRefresh={refetch}
      />
    </Screen>
  );
}
