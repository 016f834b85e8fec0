import { getErrorCode } from '@rental/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { ErrorBanner } from '../../ui/error-banner';
import { useLatestVerification } from '../verifications/use-latest-verification';

/** Shows why publishing failed, and leads an unverified owner to verification. */
export function PublishErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const verification = useLatestVerification();

  if (getErrorCode(error) !== 'VERIFICATION_REQUIRED') {
    return <ErrorBanner error={error} />;
  }
  // The approval can arrive while the error is on the screen.
  if (verification?.status === 'approved') {
    return null;
  }
  const action = { label: t('listings.manage.openVerification'), onPress: () => router.navigate('/verification') };
  return <Banner tone="warning" message={t('errors.VERIFICATION_REQUIRED')} action={action} />;
}
