import { getErrorCode } from '@rental/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { ErrorBanner } from '../../ui/error-banner';

/** Shows why publishing failed, and leads an unverified owner to verification. */
export function PublishErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (getErrorCode(error) !== 'VERIFICATION_REQUIRED') {
    return <ErrorBanner error={error} />;
  }
  const action = { label: t('listings.manage.openVerification'), onPress: () => router.navigate('/verification') };
  return <Banner tone="warning" message={t('errors.VERIFICATION_REQUIRED')} action={action} />;
}
