import { getErrorCode } from '@rental/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';

export function PublishButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const publish = useCommand((api) => api.listings.publish({ id: listingId }), { onSuccess: playSuccessHaptic });
  return (
    <>
      {getErrorCode(publish.error) === 'VERIFICATION_REQUIRED' ? (
        <Banner
          tone="warning"
          message={t('errors.VERIFICATION_REQUIRED')}
          action={{ label: t('listings.manage.openVerification'), onPress: () => router.navigate('/verification') }}
        />
      ) : (
        <ErrorBanner error={publish.error} />
      )}
      <Button label={t('listings.manage.publish')} isBusy={publish.isRunning} onPress={publish.run} />
    </>
  );
}
