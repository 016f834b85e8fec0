import { canApplyApplicationEvent, type Application } from '@rental/domain/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecords } from '../../../data/use-records';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { OpenLeaseButton } from '../../leases/open-lease-button';
import { useDeclineCommand } from './use-decline-command';

/** A listing has one pending lease at most. While another applicant has it, this leads to them instead. */
function OfferButton({ application: { id, listingId } }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const offeredApplication = useRecords('applications', { where: { listingId, status: 'offered' }, limit: 1 })?.[0];

  if (offeredApplication) {
    return (
      <ListRow
        icon="time-outline"
        title={t('applications.review.offeredToOther', { name: offeredApplication.renterName })}
        onPress={() => router.navigate(`/applications/${offeredApplication.id}`)}
      />
    );
  }
  return <Button label={t('applications.review.offer')} onPress={() => router.navigate(`/offer/${id}`)} />;
}

export function DecisionFooter({ application }: { application: Application }): ReactNode {
  const { id, listingId, status } = application;
  const { t } = useTranslation();
  const shortlist = useCommand((api) => api.applications.shortlist({ id }));
  const decline = useDeclineCommand(listingId);

  if (!canApplyApplicationEvent(status, 'offer')) {
    return <OpenLeaseButton applicationId={id} />;
  }
  return (
    <>
      <ErrorBanner error={shortlist.error ?? decline.error} />
      <Row gap="sm">
        <Button
          flex={1}
          variant="danger"
          label={t('applications.decline.action')}
          isBusy={decline.isRunning}
          onPress={() => decline.run([id])}
        />
        {/* It stays when it is disabled, so that Decline never moves under a second tap. */}
        <Button
          flex={1}
          variant="secondary"
          label={t('applications.review.shortlist')}
          isBusy={shortlist.isRunning}
          isDisabled={!canApplyApplicationEvent(status, 'shortlist')}
          onPress={shortlist.run}
        />
      </Row>
      <OfferButton application={application} />
    </>
  );
}
