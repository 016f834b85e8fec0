import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecordCount } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';
import { useLatestVerification } from './use-latest-verification';
import { VerificationDetails } from './verification-details';
import { VerificationForm } from './verification-form';

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useRecord('users', useUser().id);
  const verification = useLatestVerification();
  const autoArchivedCount = useRecordCount('listings', { wasAutoArchived: true });
  const listingsPath = autoArchivedCount ? '/listings?filter=archived' : '/listings';
  if (!user || verification === undefined) {
    return <FallbackScreen title={t('verifications.title')} />;
  }
  if (!verification || verification.status === 'rejected' || verification.status === 'revoked') {
    return <VerificationForm key={verification?.id} displayName={user.displayName} refusal={verification} />;
  }
  return (
    <Screen
      title={t('verifications.title')}
      footer={<Button label={t('verifications.openListings')} onPress={() => router.dismissTo(listingsPath)} />}
    >
      <EmptyState
        icon={verification.status === 'approved' ? 'shield-checkmark' : 'hourglass-outline'}
        title={t(`verifications.summary.${verification.status}.title`)}
        message={t(`verifications.summary.${verification.status}.message`)}
      />
      <VerificationDetails verification={verification} />
    </Screen>
  );
}
