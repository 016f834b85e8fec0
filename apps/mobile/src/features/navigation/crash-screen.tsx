import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../data/use-runtime';
import { AppErrorScreen } from './app-error-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { monitoring } = useServices();
  useEffect(() => monitoring.captureError(error), [monitoring, error]);
  return <AppErrorScreen kind="crash" onRetry={retry} />;
}
