import { canApplyApplicationEvent, isUnsuccessfulStatus, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MessageRow } from '../conversations/message-row';
import { OpenLeaseButton } from '../leases/open-lease-button';
import { ListingRow } from '../listings/listing-row';
import { ListingViewingRow } from '../viewings/listing-viewing-row';
import { ApplicationContents } from './application-contents';
import { ApplicationStatusChip } from './application-status-chip';
import { ApplicationTimeline } from './application-timeline';
import { WithdrawRow } from './withdraw-row';

interface RenterApplicationProps {
  application: Application;
  listing: Listing;
}

function NextStepButton({ application: { id, status }, listing }: RenterApplicationProps): ReactNode {
  const { t } = useTranslation();
  const openForm = (): void => router.replace(`/apply/${listing.id}`);

  if (status === 'draft') {
    return <Button label={t('common.continue')} onPress={openForm} />;
  }
  if (status === 'withdrawn' && listing.status === 'active') {
    return <Button label={t('applications.applyAgain')} onPress={openForm} />;
  }
  if (isUnsuccessfulStatus(status)) {
    return <Button label={t('applications.empty.action')} onPress={() => router.dismissTo('/matches')} />;
  }
  return <OpenLeaseButton applicationId={id} />;
}

export function RenterApplication({ application, listing }: RenterApplicationProps): ReactNode {
  const { status, declineReason } = application;
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const isAwaitingDecision = canApplyApplicationEvent(status, 'offer');

  return (
    <Screen
      title={t('applications.form.title')}
      footer={!isAwaitingDecision && <NextStepButton application={application} listing={listing} />}
      onRefresh={sync.pull}
    >
      <RowGroup>
        <ListingRow listing={listing} onPress={() => router.navigate(`/listings/${listing.id}`)} />
      </RowGroup>
      <Card gap="lg">
        <ApplicationStatusChip status={status} />
        <Text variant="heading">
          {t(declineReason === 'listing_closed' ? 'applications.listingClosed' : `applications.explanation.${status}`)}
        </Text>
        {application.submittedAt !== null && <ApplicationTimeline application={application} />}
      </Card>
      <RowGroup>
        <MessageRow thread={application} recipientName={listing.ownerName} />
        {isAwaitingDecision && <ListingViewingRow listingId={listing.id} />}
      </RowGroup>
      <ApplicationContents application={application} />
      {canApplyApplicationEvent(status, 'withdraw') && <WithdrawRow application={application} />}
    </Screen>
  );
}
