import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useColors } from '../../ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { monitoring } = useServices();
  useEffect(() => monitoring.captureError(error), [monitoring, error]);
  return (
    <Column flex={1} style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Column>
  );
}
