import { getErrorCode } from '@rental/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';
import { Screen } from './screen';

interface FallbackScreenProps {
  title?: string;
  isMissing?: boolean;
  error?: Error | null;
  onRetry?(): void;
}

/** Stands in for a screen whose record is still loading, does not exist, or failed to load. */
export function FallbackScreen({ title = '', isMissing, error, onRetry }: FallbackScreenProps): ReactNode {
  const { t } = useTranslation();
  const leaveScreen = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
  if (isMissing || getErrorCode(error) === 'NOT_FOUND') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="search-outline"
          title={t('common.unavailable.title')}
          message={t('common.unavailable.message')}
          action={{ label: t('common.unavailable.action'), onPress: leaveScreen }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {error && onRetry ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />}
    </Screen>
  );
}
