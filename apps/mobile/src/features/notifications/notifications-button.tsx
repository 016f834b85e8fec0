import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecordCount } from '../../data/use-records';
import { IconButton } from '../../ui/button';
import { CountBadge } from '../../ui/count-badge';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const count = useRecordCount('notifications', { readAt: null }) ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.titleWithCount', { count }) : t('notifications.title')}
        onPress={() => router.navigate('/notifications')}
      />
      <CountBadge count={count} style={{ position: 'absolute', top: 0, right: 0 }} />
    </View>
  );
}
