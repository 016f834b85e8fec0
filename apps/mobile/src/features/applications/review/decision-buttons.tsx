import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { ErrorBanner } from '../../../ui/error-banner';
import { useConfirm } from '../../../ui/use-confirm';

interface DecisionButtonsProps {
  listingId: string;
  applicationIds: string[];
  /** Those of `applicationIds` that can be shortlisted. */
  undecidedIds: string[];
  onDecided?(): void;
}

export function DecisionButtons({
  listingId,
  applicationIds,
  undecidedIds,
  onDecided,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  const decline = useCommand((api, ids: string[]) => api.applications.decline({ listingId, ids }), {
    onSuccess: onDecided,
  });
  const shortlist = useCommand(
    async (api) => {
      for (const id of undecidedIds) {
        await api.applications.shortlist({ id });
      }
    },
    { onSuccess: onDecided },
  );

  function confirmDecline(): void {
    const question = {
      title: t('applications.decline.title', { count: applicationIds.length }),
      message: t('applications.decline.message'),
      confirmLabel: t('applications.decline.action'),
    };
    confirmAction(question, () => decline.run(applicationIds));
  }

  return (
    <>
      <ErrorBanner error={decline.error ?? shortlist.error} />
      <ButtonRow>
        <Button
          variant="danger"
          label={t('applications.decline.action')}
          isBusy={decline.isRunning}
          isDisabled={applicationIds.length === 0}
          onPress={confirmDecline}
        />
        {/* It stays when it is disabled, so that Decline never moves under a second tap. */}
        <Button
          variant="secondary"
          label={t('applications.review.shortlist')}
          isBusy={shortlist.isRunning}
          isDisabled={undecidedIds.length === 0}
          onPress={shortlist.run}
        />
      </ButtonRow>
    </>
  );
}
