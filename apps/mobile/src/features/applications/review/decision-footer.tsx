import { canApplyApplicationEvent, type Application } from '@rental/domain/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Row } from '../../../ui/layout';
import { OpenLeaseButton } from '../../leases/open-lease-button';
import { useDeclineCommand } from './use-decline-command';

export function DecisionFooter({ application: { id, listingId, status } }: { application: Application }): ReactNode {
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
        {canApplyApplicationEvent(status, 'shortlist') && (
          <Button
            flex={1}
            variant="secondary"
            label={t('applications.review.shortlist')}
            isBusy={shortlist.isRunning}
            onPress={shortlist.run}
          />
        )}
      </Row>
      <Button label={t('applications.review.offer')} onPress={() => router.navigate(`/offer/${id}`)} />
    </>
  );
}
