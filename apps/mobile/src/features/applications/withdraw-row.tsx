import type { Application } from '@rental/domain/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCommand } from '../../data/use-command';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/use-confirm';

export function WithdrawRow({ application: { id, status } }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const withdraw = useCommand((api) => api.applications.withdraw({ id }));
  const question = t(status === 'draft' ? 'applications.discardDraft' : 'applications.withdraw', {
    returnObjects: true,
  });

  return (
    <>
      <ErrorBanner error={withdraw.error} />
      <RowGroup>
        <ListRow
          isDestructive
          icon="arrow-undo-outline"
          title={question.confirmLabel}
          trailing={withdraw.isRunning ? <ActivityIndicator /> : null}
          onPress={() => confirmAction(question, withdraw.run)}
        />
      </RowGroup>
    </>
  );
}
