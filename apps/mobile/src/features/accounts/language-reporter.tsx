import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsInForeground } from '../../data/foreground';
import { useIsOnline, useRuntime } from '../../data/use-runtime';
import { useLanguage } from '../../i18n/use-language';

/** Tells the server the app's language at each start and change. A failure is retried on reconnect and on foreground. */
export function LanguageReporter(): ReactNode {
  const { api } = useRuntime();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  useQuery({
    queryKey: ['language-report', language],
    async queryFn() {
      await api.accounts.setLanguage({ language });
      return language;
    },
    enabled: isOnline && isInForeground,
    staleTime: Infinity,
  });
  return null;
}
