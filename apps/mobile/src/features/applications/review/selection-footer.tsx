import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecords } from '../../../data/use-records';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Row } from '../../../ui/layout';
import { useDeclineCommand } from './use-decline-command';

interface SelectionFooterProps {
  listingId: string;
  selectedIds: string[];
  onDecided(): void;
}

export function SelectionFooter({ listingId, selectedIds, onDecided }: SelectionFooterProps): ReactNode {
  const { t } = useTranslation();
  const undecidedApplications = useRecords('applications', { where: { id: selectedIds, status: 'submitted' } }) ?? [];
  const decline = useDeclineCommand(listingId, onDecided);
  const shortlist = useCommand(
    async (api) => {
      for (const { id } of undecidedApplications) {
        await api.applications.shortlist({ id });
      }
    },
    { onSuccess: onDecided },
  );

  return (
    <>
      <ErrorBanner error={decline.error ?? shortlist.error} />
      <Row gap="sm">
        <Button
          flex={1}
          variant="danger"
          label={t('applications.decline.action')}
          isBusy={decline.isRunning}
          isDisabled={selectedIds.length === 0}
          onPress={() => decline.run(selectedIds)}
        />
        <Button
          flex={1}
          label={t('applications.review.shortlist')}
          isBusy={shortlist.isRunning}
          isDisabled={undecidedApplications.length === 0}
          onPress={shortlist.run}
        />
      </Row>
    </>
  );
}
