import { getErrorCode } from '@rental/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../data/connection';
import { Banner } from '../../ui/banner';
import { ErrorBanner } from '../../ui/error-banner';

export function SignInErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof NetworkError || getErrorCode(error) === 'SERVICE_UNAVAILABLE') {
    return <Banner tone="danger" message={t('accounts.signInUnavailable')} />;
  }
  return <ErrorBanner error={error} />;
}
