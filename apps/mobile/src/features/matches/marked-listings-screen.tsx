import type { ListingMark, ListingMarkKind } from '@rental/domain/matches';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { ActionRow } from '../../ui/action-row';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { ListingPhoto } from '../listings/listing-photo';
import { useListingFormat } from '../listings/use-listing-format';
import { useMarkActions, type MarkActions } from './use-mark-actions';

const MARK_KINDS = ['saved', 'hidden'] as const;

function MarkedListingRow({ mark, markActions }: { mark: ListingMark; markActions: MarkActions }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatRooms } = useListingFormat();
  const preview = useRecord('listingPreviews', mark.id);
  if (!preview) {
    return null;
  }

  const { title, status, summary } = preview;
  const hasRentDropped = summary?.currency === mark.currency && summary.rent < mark.rent;
  const rentDropText = hasRentDropped
    ? t('matches.marks.rentDropped', { amount: formatMoney(mark.rent, mark.currency) })
    : '';
  const statusText = summary ? rentDropText : t(status === 'let' ? 'matches.marks.let' : 'matches.marks.gone');
  return (
    <ActionRow
      action={{
        icon: mark.kind === 'saved' ? 'close' : 'eye-outline',
        label: t(`matches.marks.${mark.kind}.remove`, { title }),
        onPress: () => markActions.setMark(preview, null),
      }}
    >
      <ListRow
        title={title}
        leading={<ListingPhoto photoId={summary?.coverPhotoId} thumbhash={summary?.coverThumbhash} size="thumbnail" />}
        trailing={null}
        statusText={statusText}
        {...(summary && {
          subtitle: `${formatMoney(summary.rent, summary.currency)} · ${summary.cityName}\n${formatRooms(summary, summary.country)}`,
          onPress: () => router.navigate(`/listings/${mark.id}`),
        })}
      >
        {statusText !== '' && <StatusChip tone={summary ? 'accent' : 'neutral'} label={statusText} />}
      </ListRow>
    </ActionRow>
  );
}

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
