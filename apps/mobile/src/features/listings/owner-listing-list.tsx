import { formatListingAddress, LISTING_STATUSES, type Listing, type ListingStatus } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecordCount } from '../../data/use-records';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { matchesSearch } from '../../ui/matches-search';
import { StatusChip } from '../../ui/status-chip';
import { ListingRow } from './listing-row';
import { ListingStatusChip } from './listing-status-chip';
import { useUndecidedCountsByListing } from './use-undecided-counts-by-listing';

export type ListingFilter = 'all' | 'toReview' | ListingStatus;

function OwnerListingRow({ listing, applicantCount }: { listing: Listing; applicantCount?: number }): ReactNode {
  const { t } = useTranslation();
  const applicantsText = applicantCount ? t('listings.list.applicantCount', { applicantCount }) : '';
  const autoArchivedText = listing.wasAutoArchived ? t('listings.restore.wasActive') : '';
  return (
    <ListingRow
      listing={listing}
      statusText={[t(`listings.status.${listing.status}`), autoArchivedText, applicantsText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/my-listings/${listing.id}`)}
    >
      <Row gap="xs" shouldWrap>
        <ListingStatusChip status={listing.status} />
        {autoArchivedText !== '' && <StatusChip tone="warning" icon="time-outline" label={autoArchivedText} />}
        {applicantsText !== '' && <StatusChip tone="warning" icon="people-outline" label={applicantsText} />}
      </Row>
    </ListingRow>
  );
}

export function OwnerListingList({ filter, query }: { filter: ListingFilter; query: string }): ReactNode {
  const { t } = useTranslation();
  const listingCount = useRecordCount('listings');
  const applicantCounts = useUndecidedCountsByListing();
  const { records, loadMore } = usePagedRecords('listings', {
    where: {
      id: filter === 'toReview' ? Object.keys(applicantCounts ?? {}) : undefined,
      status: LISTING_STATUSES.find((status) => status === filter),
    },
    orderBy: 'updatedAt',
    direction: 'desc',
    // SQLite folds neither accents nor non-ASCII letter case, so a search reads every row.
    limit: query ? listingCount : undefined,
  });

  return (
    <List
      items={records?.filter((listing) => matchesSearch(`${listing.title} ${formatListingAddress(listing)}`, query))}
      extraData={applicantCounts}
      estimatedItemSize={96}
      onEndReached={loadMore}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('listings.list.noResultsTitle')}
          message={t('listings.list.noResultsMessage')}
        />
      }
      renderItem={(listing) => <OwnerListingRow listing={listing} applicantCount={applicantCounts?.[listing.id]} />}
    />
  );
}
