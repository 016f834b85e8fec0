import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { useRuntime } from '../data/use-runtime';
import { Divider } from './divider';
import { LoadingState } from './loading-state';
import { spacing } from './tokens';
import { useRefresh } from './use-refresh';

interface ListProps<Item> {
  /** Undefined while the items load. */
  items: Item[] | undefined;
  renderItem(item: Item): ReactNode;
  /** Rows render again only when their item or this value changes. */
  extraData?: unknown;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  estimatedItemSize?: number;
  hasDividers?: boolean;
  onEndReached?(): void;
  /** Defaults to a sync. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list with pull to refresh. Put it in a `Screen` whose layout is `fixed`. */
export function List<Item extends { id: string | number }>(props: ListProps<Item>): ReactNode {
  const { items, renderItem, emptyState, estimatedItemSize = 80, hasDividers = true } = props;
  const { sync } = useRuntime();
  return (
    <LegendList
      {...useRefresh(props.onRefresh ?? sync.pull)}
      data={items ?? []}
      extraData={props.extraData}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      recycleItems={false}
      estimatedItemSize={estimatedItemSize}
      ItemSeparatorComponent={hasDividers ? Divider : undefined}
      ListHeaderComponent={props.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={items ? emptyState : <LoadingState />}
      onEndReached={props.onEndReached}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingBottom: spacing.lg }}
    />
  );
}
