import { KeyboardAwareLegendList } from '@legendapp/list/keyboard';
import type { LegendListRef } from '@legendapp/list/react-native';
import type { Conversation } from '@rental/domain/conversations';
import type { Listing } from '@rental/domain/listings';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { FontScaleLimit } from '../../../ui/font-scale-limit';
import { Screen } from '../../../ui/screen';
import { spacing } from '../../../ui/tokens';
import { useIsOwner } from '../../leases/use-party';
import { Composer, type Destination } from './composer';
import { ThreadHeader } from './thread-header';
import { ThreadRow } from './thread-row';
import { useMarkRead } from './use-mark-read';
import { useThreadItems } from './use-thread-items';

interface ThreadProps extends Destination {
  /** Null until the first message has reached the server. */
  conversation: Conversation | null;
  listing: Listing | null | undefined;
}

function ReadOnlyBanner({ reason }: { reason: NonNullable<Conversation['readOnlyReason']> }): ReactNode {
  const { t } = useTranslation();
  const isAboutSelf = useIsOwner() && reason === 'owner_unverified';
  const message = t(`conversations.thread.readOnly.${isAboutSelf ? 'self_unverified' : reason}`);
  return <Banner tone="warning" icon="lock-closed-outline" message={message} />;
}

export function Thread({ conversation, listing, ...destination }: ThreadProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<LegendListRef>(null);
  const { items, lastSequence, loadOlder } = useThreadItems(destination.thread);
  useMarkRead(conversation, lastSequence);

  const footer = conversation?.readOnlyReason ? (
    <ReadOnlyBanner reason={conversation.readOnlyReason} />
  ) : (
    <Composer destination={destination} onQueued={() => listRef.current?.scrollToEnd()} />
  );
  return (
    <Screen title={destination.counterpartName} layout={items?.length === 0 ? 'edge-to-edge' : 'fixed'} footer={footer}>
      <FontScaleLimit>
        <ThreadHeader conversation={conversation} listing={listing} />
      </FontScaleLimit>
      {items?.length === 0 && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('conversations.thread.startTitle')}
          message={t('conversations.thread.startMessage')}
        />
      )}
      {items && items.length > 0 && (
        <KeyboardAwareLegendList
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <ThreadRow {...item} />}
          recycleItems={false}
          estimatedItemSize={72}
          alignItemsAtEnd
          initialScrollAtEnd
          maintainScrollAtEnd
          maintainVisibleContentPosition
          onStartReached={loadOlder}
          keyboardOffset={insets.bottom}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={{ paddingBottom: spacing.sm }}
        />
      )}
    </Screen>
  );
}
