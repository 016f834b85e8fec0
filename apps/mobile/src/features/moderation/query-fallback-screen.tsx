import { getErrorCode } from '@rental/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../../ui/error-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';

/** Stands in for a screen whose request is running or has failed. */
export function QueryFallbackScreen({ title, query }: { title: string; query: UseQueryResult }): ReactNode {
  const isMissing = getErrorCode(query.error) === 'NOT_FOUND';
  if (!query.error || isMissing) {
    return <FallbackScreen title={title} isMissing={isMissing} />;
  }
  return (
    <Screen title={title}>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}
