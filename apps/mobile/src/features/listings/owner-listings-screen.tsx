import { formatListingAddress, LISTING_STATUSES, type ListingStatus } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { usePagedRecords, useRecordCount } from '../../data/use-records';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { matchesSearch, SearchInput } from '../../ui/search-input';
import { ChipGroup } from '../../ui/toggle-chip';
import { spacing } from '../../ui/tokens';
import { BulkActionsSheet } from '../imports/bulk-actions-sheet';
import { PublishDraftsButton } from '../imports/publish-drafts-button';
import { ListingRow } from './listing-row';
import { ListingStatusChip } from './listing-status-chip';

export function OwnerListingsScreen(): ReactNode {
  const { status } = useLocalSearchParams<{ status?: ListingStatus }>();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const listingCount = useRecordCount('listings');
  const draftCount = useRecordCount('listings', { status: 'draft' }) ?? 0;
  const { records, loadMore } = usePagedRecords('listings', {
    where: { status },
    orderBy: 'updatedAt',
    direction: 'desc',
    // SQLite folds neither accents nor non-ASCII letter case, so a search reads every row.
    limit: query ? listingCount : undefined,
  });
  const addAction = { label: t('listings.list.add'), onPress: () => router.navigate('/my-listings/new') };
  const statusOptions = [
    { value: undefined, label: t('listings.list.all') },
    ...LISTING_STATUSES.map((value) => ({ value, label: t(`listings.status.${value}`) })),
  ];

  if (listingCount === 0) {
    return (
      <Screen
        title={t('navigation.tabs.listings')}
        footer={
          <Button
            variant="secondary"
            icon="cloud-upload-outline"
            label={t('imports.menu.import')}
            onPress={() => router.navigate('/imports/new')}
          />
        }
      >
        <EmptyState
          icon="business-outline"
          title={t('listings.list.emptyTitle')}
          message={t('listings.list.emptyMessage')}
          action={addAction}
        />
      </Screen>
    );
  }
  const isShowingAllDrafts = status === 'draft' && query === '' && draftCount > 0;
  return (
    <Screen
      title={t('navigation.tabs.listings')}
      layout="fixed"
      headerAction={
        <Row gap="none">
          <IconButton icon="ellipsis-horizontal" label={t('imports.menu.title')} onPress={() => setIsMenuOpen(true)} />
          <IconButton icon="add" {...addAction} />
        </Row>
      }
      footer={
        isShowingAllDrafts && (
          <PublishDraftsButton draftCount={draftCount} onPublished={() => router.setParams({ status: 'active' })} />
        )
      }
    >
      <Column padding="lg" style={{ paddingVertical: spacing.sm }}>
        <SearchInput label={t('listings.list.search')} value={query} onChangeText={setQuery} />
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <ChipGroup
            label={t('listings.list.statusFilter')}
            options={statusOptions}
            value={status}
            onChange={(value) => router.setParams({ status: value })}
          />
        </ScrollView>
      </Column>
      <List
        items={records?.filter((listing) => matchesSearch(`${listing.title} ${formatListingAddress(listing)}`, query))}
        estimatedItemSize={96}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('listings.list.noResultsTitle')}
            message={t('listings.list.noResultsMessage')}
          />
        }
        renderItem={(listing) => (
          <ListingRow
            listing={listing}
            statusText={t(`listings.status.${listing.status}`)}
            onPress={() => router.navigate(`/my-listings/${listing.id}`)}
          >
            <ListingStatusChip status={listing.status} />
          </ListingRow>
        )}
      />
      {isMenuOpen && <BulkActionsSheet hasDrafts={draftCount > 0} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
