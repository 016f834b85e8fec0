import { useTranslation } from 'react-i18next';
import { useServices } from '../data/use-runtime';
import type { Question } from '../device/dialogs';

/** Returns a function that asks in the system dialog, and calls `onConfirm` if the user agrees. */
export function useConfirm(): (question: Question, onConfirm: () => void) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return async (question, onConfirm) => {
    if (await dialogs.confirm({ ...question, cancelLabel: t('common.cancel') })) {
      onConfirm();
    }
  };
}
