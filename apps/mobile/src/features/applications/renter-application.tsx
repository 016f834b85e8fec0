import { canApplyApplicationEvent, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { MessageRow } from '../conversations/message-row';
import { OpenLeaseButton } from '../leases/open-lease-button';
import { ListingRow } from '../listings/listing-row';
import { ApplicationContents } from './application-contents';
import { ApplicationStatusChip } from './application-status-chip';
import { ApplicationTimeline } from './application-timeline';

export function RenterApplication({ application, listing }: { application: Application; listing: Listing }): ReactNode {
  const { id, status, declineReason } = application;
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const withdraw = useCommand((api) => api.applications.withdraw({ id }));
  const withdrawQuestion = t('applications.withdraw', { returnObjects: true });

  const footer =
    status === 'draft' ? (
      <Button label={t('common.continue')} onPress={() => router.replace(`/apply/${listing.id}`)} />
    ) : (
      (status === 'offered' || status === 'leased') && <OpenLeaseButton applicationId={id} />
    );
  return (
    <Screen title={t('applications.form.title')} footer={footer} onRefresh={useRuntime().sync.pull}>
      <RowGroup>
        <ListingRow listing={listing} onPress={() => router.navigate(`/listings/${listing.id}`)} />
        <MessageRow thread={application} recipientName={listing.ownerName} />
      </RowGroup>
      <Card gap="lg">
        <ApplicationStatusChip status={status} />
        <Text variant="heading">
          {t(declineReason === 'listing_closed' ? 'applications.listingClosed' : `applications.explanation.${status}`)}
        </Text>
        <ApplicationTimeline application={application} />
      </Card>
      <ApplicationContents application={application} />
      <ErrorBanner error={withdraw.error} />
      {canApplyApplicationEvent(status, 'withdraw') && (
        <RowGroup>
          <ListRow
            isDestructive
            icon="arrow-undo-outline"
            title={withdrawQuestion.confirmLabel}
            trailing={null}
            onPress={() => confirmAction(withdrawQuestion, withdraw.run)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
