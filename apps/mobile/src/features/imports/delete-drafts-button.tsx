import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { Button } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { useConfirm } from '../../ui/use-confirm';

/** Undoes an import whose columns or defaults were wrong. */
export function DeleteDraftsButton({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const deleteDrafts = useCommand((api) => api.imports.deleteDrafts({ id: importId }), {
    onSuccess: () => router.dismissTo('/listings'),
  });
  const question = t('imports.deleteDrafts', { returnObjects: true });

  return (
    <>
      <ErrorBanner error={deleteDrafts.error} />
      <Button
        variant="danger"
        label={question.confirmLabel}
        isBusy={deleteDrafts.isRunning}
        onPress={() => confirmAction(question, deleteDrafts.run)}
      />
    </>
  );
}
