import type { Application } from '@rental/domain/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { RowGroup } from '../../ui/card';
import { DestructiveRow } from '../../ui/destructive-action';
import { ErrorBanner } from '../../ui/error-banner';

export function WithdrawRow({ application: { id, status } }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const withdraw = useCommand((api) => api.applications.withdraw({ id }));
  const question = t(status === 'draft' ? 'applications.discardDraft' : 'applications.withdraw', {
    returnObjects: true,
  });

  return (
    <>
      <ErrorBanner error={withdraw.error} />
      <RowGroup>
        <DestructiveRow icon="arrow-undo-outline" question={question} command={withdraw} />
      </RowGroup>
    </>
  );
}
