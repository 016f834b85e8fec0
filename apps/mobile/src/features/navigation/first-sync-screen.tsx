import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../../data/use-runtime';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useColors } from '../../ui/theme';

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen title="">
      <EmptyState
        icon="cloud-download-outline"
        title={t('navigation.firstSync.title')}
        message={t(isOnline ? 'navigation.firstSync.message' : 'common.offlineError')}
      />
      <ActivityIndicator aria-label={t('common.loading')} animating={isOnline} color={useColors().accent} />
    </Screen>
  );
}
