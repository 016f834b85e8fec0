import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { ErrorState } from '../../ui/error-state';
import { List } from '../../ui/list';
import type { ModerationPages } from './use-moderation';

interface ModerationListProps<Item> {
  pages: ModerationPages<Item>;
  /** The search that `pages` is the result of. */
  query: string;
  /** Shown when the list is empty without a search. */
  emptyState: ReactElement;
  renderItem(item: Item): ReactNode;
}

export function ModerationList<Item extends { id: string }>(props: ModerationListProps<Item>): ReactNode {
  const { pages, query, emptyState, renderItem } = props;
  const { t } = useTranslation();
  if (pages.error && !pages.items) {
    // Inside the list, the retry button can be scrolled to on a small screen.
    const errorState = <ErrorState error={pages.error} onRetry={pages.refetch} />;
    return <List<Item> items={[]} renderItem={renderItem} emptyState={errorState} onRefresh={pages.refetch} />;
  }
  const noResults = (
    <EmptyState icon="search-outline" title={t('moderation.noResultsTitle')} message={t('common.noResults')} />
  );
  return (
    <List
      items={pages.items}
      renderItem={renderItem}
      emptyState={query ? noResults : emptyState}
      footer={<ErrorBanner error={pages.error} />}
      onEndReached={pages.loadMore}
      onRefresh={pages.refetch}
    />
  );
}
