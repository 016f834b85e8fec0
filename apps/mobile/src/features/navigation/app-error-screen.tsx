import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { useColors } from '../../ui/theme';

// The safe area's insets come from the navigator, which may not have started.
const SYSTEM_BAR_PADDING = 48;

interface AppErrorScreenProps {
  kind: 'crash' | 'startupError';
  onRetry(): void;
}

/** Replaces the whole app, so it cannot use `Screen`. */
export function AppErrorScreen({ kind, onRetry }: AppErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={{ flexGrow: 1, paddingVertical: SYSTEM_BAR_PADDING }}
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t(`navigation.${kind}.title`)}
        message={t(`navigation.${kind}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
}
