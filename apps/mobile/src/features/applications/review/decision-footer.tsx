import { canApplyApplicationEvent, type Application } from '@rental/domain/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstRecord } from '../../../data/use-records';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { OpenLeaseButton } from '../../leases/open-lease-button';
import { DecisionButtons } from './decision-buttons';

/** A listing has one pending lease at most. While another applicant has it, this leads to them instead. */
function OfferButton({ application: { id, listingId } }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const offeredApplication = useFirstRecord('applications', { where: { listingId, status: 'offered' } });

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
  const canShortlist = canApplyApplicationEvent(status, 'shortlist');

  if (!canApplyApplicationEvent(status, 'offer')) {
    return <OpenLeaseButton applicationId={id} />;
  }
  return (
    <>
      <DecisionButtons listingId={listingId} applicationIds={[id]} undecidedIds={canShortlist ? [id] : []} />
      <OfferButton application={application} />
    </>
  );
}
