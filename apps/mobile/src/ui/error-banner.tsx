import { getErrorCode } from '@rental/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../data/connection';
import { Banner } from './banner';

export function useErrorMessage(error: unknown): string {
  const { t } = useTranslation();
  if (error instanceof NetworkError) {
    return t('common.offlineError');
  }
  return t(`errors.${getErrorCode(error) ?? 'INTERNAL_SERVER_ERROR'}`);
}

/** Shows a failed request in the user's words, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const message = useErrorMessage(error);
  return error ? <Banner tone="danger" message={message} /> : null;
}
