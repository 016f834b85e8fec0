import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../use-confirm';

/** Returns a function that calls `onDiscard` at once or, if there are unsaved changes, after asking. */
export function useConfirmDiscard(hasUnsavedChanges: boolean): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const question = t('common.discard', { returnObjects: true });
  return (onDiscard) => (hasUnsavedChanges ? confirmAction(question, onDiscard) : onDiscard());
}

/** Asks before the user leaves a screen with unsaved changes. After a save, call the result and then navigate. */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);
  const confirmDiscard = useConfirmDiscard(hasUnsavedChanges);
  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeavingAllowed, ({ repeat }) =>
    confirmDiscard(() => {
      setIsLeavingAllowed(true);
      repeat();
    }),
  );
  return function allowLeaving() {
    setIsLeavingAllowed(true);
    disablePrevention();
  };
}
