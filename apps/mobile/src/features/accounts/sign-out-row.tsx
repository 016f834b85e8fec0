import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCommand } from '../../data/use-command';
import { useOutboxMessages } from '../../data/use-outbox-messages';
import { useRuntime } from '../../data/use-runtime';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/use-confirm';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const confirmAction = useConfirm();
  // The phone signs out even if the server cannot be told. It then holds no token for that session.
  const signOut = useCommand((api) => api.accounts.signOut().finally(() => session.end('signed_out')));
  const question = t('accounts.signOut', { returnObjects: true });
  const unsentCount = useOutboxMessages().length;
  const message = unsentCount > 0 ? t('conversations.signOutWarning', { count: unsentCount }) : question.message;
  return (
    <ListRow
      isDestructive
      icon="log-out-outline"
      title={question.confirmLabel}
      trailing={signOut.isRunning ? <ActivityIndicator /> : null}
      onPress={() => confirmAction({ ...question, message }, signOut.run)}
    />
  );
}
