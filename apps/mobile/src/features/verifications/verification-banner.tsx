import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { useLatestVerification } from './use-latest-verification';
import { verificationTones } from './verification-status-chip';

export function VerificationBanner(): ReactNode {
  const { t } = useTranslation();
  const verification = useLatestVerification();
  const status = verification?.status ?? 'missing';
  if (verification === undefined || status === 'approved') {
    return null;
  }
  return (
    <Banner
      tone={status === 'missing' ? 'accent' : verificationTones[status]}
      icon={status === 'missing' ? 'shield-checkmark-outline' : undefined}
      message={t(`verifications.banner.${status}.message`)}
      action={{ label: t(`verifications.banner.${status}.action`), onPress: () => router.navigate('/verification') }}
    />
  );
}
