import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Command } from '../data/use-command';
import type { Question } from '../device/dialogs';
import { Button } from './button';
import { ErrorBanner } from './error-banner';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { useConfirm } from './use-confirm';

/** The control is labelled like the question's confirm button, and runs `command` if the user agrees. */
interface DestructiveActionProps {
  question: Question;
  command: Command<void>;
}

export function DestructiveButton({ question, command }: DestructiveActionProps): ReactNode {
  const confirmAction = useConfirm();
  return (
    <>
      <ErrorBanner error={command.error} />
      <Button
        variant="danger"
        label={question.confirmLabel}
        isBusy={command.isRunning}
        onPress={() => confirmAction(question, command.run)}
      />
    </>
  );
}

/** For a `RowGroup`. The caller shows `command.error` outside the group. */
export function DestructiveRow({ question, command, icon }: DestructiveActionProps & { icon: IconName }): ReactNode {
  const confirmAction = useConfirm();
  return (
    <ListRow
      isDestructive
      icon={icon}
      title={question.confirmLabel}
      trailing={command.isRunning ? <ActivityIndicator /> : null}
      onPress={() => confirmAction(question, command.run)}
    />
  );
}
