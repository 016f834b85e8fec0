import { getNotificationCategory, type Notification, type NotificationCategory } from '@rental/domain/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentTimeFormat } from '../../i18n/use-recent-time-format';
import { Icon, type IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { useOpenNotification } from './use-open-notification';

const categoryIcons: Record<NotificationCategory, IconName> = {
  messages: 'chatbubble-outline',
  issues: 'construct-outline',
  matches: 'search-outline',
  viewings: 'calendar-outline',
  applications: 'document-text-outline',
  leases: 'create-outline',
  payments: 'card-outline',
  verification: 'shield-checkmark-outline',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { id, type, subject, path, createdAt, readAt } = notification;
  const { t } = useTranslation();
  const { formatTimeOrDay } = useRecentTimeFormat();
  const openNotification = useOpenNotification();
  const tone = readAt ? 'neutral' : 'accent';
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <ListRow
      title={t(`notifications.types.${type}`)}
      subtitle={subject}
      statusText={readAt ? formatTimeOrDay(createdAt) : t('notifications.unread')}
      onPress={() => openNotification({ notificationId: id, path })}
      leading={
        <Column padding="md" style={{ backgroundColor, borderRadius: radii.full }}>
          <Icon name={categoryIcons[getNotificationCategory(type)]} color={tone} size={20} />
        </Column>
      }
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="caption" color={tone}>
            {formatTimeOrDay(createdAt)}
          </Text>
          {!readAt && <Icon name="ellipse" color="accent" size={12} />}
        </Column>
      }
    />
  );
}
