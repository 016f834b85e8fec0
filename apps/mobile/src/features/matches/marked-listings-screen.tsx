import type { ListingMarkKind } from '@rental/domain/matches';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords } from '../../data/use-records';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { MarkedListingRow } from './marked-listing-row';
import { useMarkActions } from './use-mark-actions';

const MARK_KINDS = ['saved', 'hidden'] as const;

export function MarkedListingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ListingMarkKind>('saved');
  const { records, loadMore } = usePagedRecords('listingMarks', {
    where: { kind },
    orderBy: 'createdAt',
    direction: 'desc',
  });
  const markActions = useMarkActions();
  const kindOptions = MARK_KINDS.map((value) => ({ value, label: t(`matches.marks.${value}.label`) }));
  return (
    <Screen title={t('matches.marks.title')} layout="fixed" footer={markActions.notice}>
      <FilterBar label={t('matches.marks.title')} options={kindOptions} value={kind} onChange={setKind} />
      <List
        key={kind}
        items={records}
        renderItem={(mark) => <MarkedListingRow mark={mark} markActions={markActions} />}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            icon={kind === 'saved' ? 'heart-outline' : 'eye-off-outline'}
            title={t(`matches.marks.${kind}.emptyTitle`)}
            message={t(`matches.marks.${kind}.emptyMessage`)}
            action={{ label: t('matches.showMatches'), onPress: () => router.dismissTo('/matches') }}
          />
        }
      />
    </Screen>
  );
}
