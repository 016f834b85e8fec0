import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/use-confirm';
import { PublishErrorBanner } from '../listings/publish-error-banner';

interface PublishDraftsButtonProps {
  draftCount: number;
  /** Without it, all of the user's drafts are published. */
  importId?: string;
  onPublished(): void;
}

export function PublishDraftsButton({ draftCount, importId, onPublished }: PublishDraftsButtonProps): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const confirmAction = useConfirm();
  const publish = useCommand((api) => api.imports.publishDrafts({ importId }), {
    onSuccess() {
      playSuccessHaptic();
      onPublished();
    },
  });
  const question = {
    title: t('imports.publish.title', { count: draftCount }),
    message: t('imports.publish.message'),
    confirmLabel: t('listings.manage.publish'),
  };
  return (
    <>
      <PublishErrorBanner error={publish.error} />
      <Button
        label={t('imports.publish.label', { count: draftCount })}
        isBusy={publish.isRunning}
        onPress={() => confirmAction({ ...question, isDestructive: false }, publish.run)}
      />
    </>
  );
}
