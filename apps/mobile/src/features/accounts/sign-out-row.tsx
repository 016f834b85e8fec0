import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useOutboxMessages } from '../../data/use-outbox-messages';
import { useRuntime } from '../../data/use-runtime';
import { DestructiveRow } from '../../ui/destructive-action';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  // The phone signs out even if the server cannot be told. It then holds no token for that session.
  const signOut = useCommand((api) => api.accounts.signOut().finally(() => session.end('signed_out')));
  const question = t('accounts.signOut', { returnObjects: true });
  const unsentCount = useOutboxMessages().length;
  const message = unsentCount > 0 ? t('conversations.signOutWarning', { count: unsentCount }) : question.message;
  return <DestructiveRow icon="log-out-outline" question={{ ...question, message }} command={signOut} />;
}
