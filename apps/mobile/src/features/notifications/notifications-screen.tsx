import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { usePagedRecords, useRecordCount } from '../../data/use-records';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { NotificationRow } from './notification-row';
import { PushPermissionBanner } from './push-permission-banner';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { records, loadMore } = usePagedRecords('notifications', { orderBy: 'createdAt', direction: 'desc' });
  const hasUnread = Boolean(useRecordCount('notifications', { readAt: null }));
  const markAllRead = useCommand((api) => api.notifications.markAllRead());

  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('notifications.settings.title')}
      onPress={() => router.navigate('/notification-settings')}
    />
  );
  const footer = hasUnread && (
    <>
      <ErrorBanner error={markAllRead.error} />
      <Button
        variant="secondary"
        label={t('notifications.markAllRead')}
        isBusy={markAllRead.isRunning}
        onPress={markAllRead.run}
      />
    </>
  );
  return (
    <Screen title={t('notifications.title')} layout="fixed" headerAction={settingsButton} footer={footer}>
      <List
        items={records}
        header={<PushPermissionBanner />}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
