import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { PublishErrorBanner } from './publish-error-banner';

export function PublishButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const publish = useCommand((api) => api.listings.publish({ id: listingId }), { onSuccess: playSuccessHaptic });
  return (
    <>
      <PublishErrorBanner error={publish.error} />
      <Button label={t('listings.manage.publish')} isBusy={publish.isRunning} onPress={publish.run} />
    </>
  );
}
