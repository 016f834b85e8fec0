import { LISTING_STATUSES } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount } from '../../data/use-records';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import type { Option } from '../../ui/toggle-chip';
import { BulkActionsSheet } from '../imports/bulk-actions-sheet';
import { PublishDraftsButton } from '../imports/publish-drafts-button';
import { BulkPublishButton } from './bulk-publish-button';
import { NewListingButton } from './new-listing-button';
import { OwnerListingList, type ListingFilter } from './owner-listing-list';

function NoListingsScreen(): ReactNode {
  const { t } = useTranslation();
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
        action={{ label: t('listings.list.add'), onPress: () => router.navigate('/my-listings/new') }}
      />
    </Screen>
  );
}

export function OwnerListingsScreen(): ReactNode {
  const { filter = 'all' } = useLocalSearchParams<{ filter?: ListingFilter }>();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const listingCount = useRecordCount('listings');
  const draftCount = useRecordCount('listings', { status: 'draft' }) ?? 0;
  const autoArchivedCount = useRecordCount('listings', { wasAutoArchived: true }) ?? 0;

  if (listingCount === 0) {
    return <NoListingsScreen />;
  }

  const setFilter = (nextFilter: ListingFilter): void => router.setParams({ filter: nextFilter });
  const filterOptions: Option<ListingFilter>[] = [
    { value: 'all', label: t('listings.list.all') },
    { value: 'toReview', label: t('listings.list.toReview') },
    ...LISTING_STATUSES.map((value) => ({ value, label: t(`listings.status.${value}`) })),
  ];
  const showActiveListings = (): void => setFilter('active');
  const footersByFilter: Partial<Record<ListingFilter, ReactNode>> = {
    draft: draftCount > 0 && <PublishDraftsButton draftCount={draftCount} onPublished={showActiveListings} />,
    archived: autoArchivedCount > 0 && (
      <BulkPublishButton
        label={t('listings.restore.label', { count: autoArchivedCount })}
        questionTitle={t('listings.restore.title', { count: autoArchivedCount })}
        publishListings={(api) => api.listings.restoreAutoArchived()}
        onPublished={showActiveListings}
      />
    ),
  };

  function showAllDrafts(): void {
    setQuery('');
    setFilter('draft');
  }

  return (
    <Screen
      title={t('navigation.tabs.listings')}
      layout="fixed"
      headerAction={
        <Row gap="none">
          <IconButton icon="ellipsis-horizontal" label={t('imports.menu.title')} onPress={() => setIsMenuOpen(true)} />
          <NewListingButton />
        </Row>
      }
      footer={query === '' && footersByFilter[filter]}
    >
      <SearchBar label={t('listings.list.search')} value={query} onChangeText={setQuery} />

      <FilterBar label={t('listings.list.statusFilter')} options={filterOptions} value={filter} onChange={setFilter} />
      {/* Another filter starts again from the top of the list. */}
      <OwnerListingList key={filter} filter={filter} query={query} />
      {isMenuOpen && (
        <BulkActionsSheet
          hasDrafts={draftCount > 0}
          onShowDrafts={showAllDrafts}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
