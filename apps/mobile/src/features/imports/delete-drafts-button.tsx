import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { DestructiveButton } from '../../ui/destructive-action';

/** Undoes an import whose columns or defaults were wrong. */
export function DeleteDraftsButton({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation();
  const deleteDrafts = useCommand((api) => api.imports.deleteDrafts({ id: importId }), {
    onSuccess: () => router.dismissTo('/listings'),
  });
  const question = t('imports.deleteDrafts', { returnObjects: true });

  return <DestructiveButton question={question} command={deleteDrafts} />;
}
