import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';
import { Screen } from './screen';

/** Stands in for a screen whose record is still loading or, with `isMissing`, does not exist. */
export function FallbackScreen({ title = '', isMissing = false }: { title?: string; isMissing?: boolean }): ReactNode {
  const { t } = useTranslation();
  const leaveScreen = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
  return (
    <Screen title={title}>
      {isMissing ? (
        <EmptyState
          icon="search-outline"
          title={t('common.unavailable.title')}
          message={t('common.unavailable.message')}
          action={{ label: t('common.unavailable.action'), onPress: leaveScreen }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
