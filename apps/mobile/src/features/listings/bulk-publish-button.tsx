import type { ApiClient } from '@rental/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/use-confirm';
import { PublishErrorBanner } from './publish-error-banner';

interface BulkPublishButtonProps {
  label: string;
  questionTitle: string;
  publishListings(api: ApiClient): Promise<unknown>;
  onPublished(): void;
}

export function BulkPublishButton({
  label,
  questionTitle,
  publishListings,
  onPublished,
}: BulkPublishButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const confirmAction = useConfirm();
  const publish = useCommand(publishListings, {
    onSuccess() {
      playSuccessHaptic();
      onPublished();
    },
  });
  const question = {
    title: questionTitle,
    message: t('listings.list.bulkPublishMessage'),
    confirmLabel: t('listings.manage.publish'),
    isDestructive: false,
  };
  return (
    <>
      <PublishErrorBanner error={publish.error} />
      <Button label={label} isBusy={publish.isRunning} onPress={() => confirmAction(question, publish.run)} />
    </>
  );
}
