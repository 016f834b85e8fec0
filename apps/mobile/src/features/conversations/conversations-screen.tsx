import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutboxMessages } from '../../data/use-outbox-messages';
import { useFirstRecord, usePagedRecords } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { NotificationsButton } from '../notifications/notifications-button';
import { PushPermissionBanner } from '../notifications/push-permission-banner';
import { CONVERSATION_FILTERS, filterConditions, type ConversationFilter } from './conversation-filters';
import { ConversationRow } from './conversation-row';
import { UnsentThreadRows } from './unsent-thread-rows';

function NoConversations(): ReactNode {
  const { t } = useTranslation();
  const role = useUser().role === 'renter' ? 'renter' : 'professional';
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('conversations.list.emptyTitle')}
      message={t(`conversations.list.emptyMessage.${role}`)}
      action={{
        label: t(`conversations.list.emptyAction.${role}`),
        onPress: () => router.navigate(role === 'renter' ? '/matches' : '/listings'),
      }}
    />
  );
}

function ConversationList(): ReactNode {
  const { filter = 'all' } = useLocalSearchParams<{ filter?: ConversationFilter }>();
  const { t } = useTranslation();
  const { records, loadMore } = usePagedRecords('conversations', {
    where: filterConditions[filter],
    orderBy: 'lastMessageAt',
    direction: 'desc',
  });

  return (
    <>
      <FilterBar
        label={t('conversations.list.filter')}
        options={CONVERSATION_FILTERS.map((value) => ({ value, label: t(`conversations.list.filters.${value}`) }))}
        value={filter}
        onChange={(value) => router.setParams({ filter: value })}
      />
      <List
        key={filter}
        items={records}
        estimatedItemSize={88}
        header={filter === 'all' ? <UnsentThreadRows /> : undefined}
        footer={<PushPermissionBanner />}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        onEndReached={loadMore}
        emptyState={
          filter === 'all' ? <></> : <EmptyState icon="checkmark-done" title={t('conversations.list.noResults')} />
        }
      />
    </>
  );
}

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasUnsentMessages = useOutboxMessages().length > 0;
  const isEmpty = useFirstRecord('conversations', {}) === null && !hasUnsentMessages;
  return (
    <Screen
      title={t('navigation.tabs.messages')}
      layout={isEmpty ? 'padded' : 'fixed'}
      headerAction={<NotificationsButton />}
    >
      {isEmpty ? <NoConversations /> : <ConversationList />}
    </Screen>
  );
}
