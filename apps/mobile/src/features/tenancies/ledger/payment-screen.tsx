import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord, useRecords } from '../../../data/use-records';
import { RowGroup } from '../../../ui/card';
import { DestructiveButton } from '../../../ui/destructive-action';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useCurrentTime } from '../../../ui/use-current-time';
import { useIsOwner } from '../../leases/use-party';
import { AttachReceiptButton } from './attach-receipt-button';
import { EntryRow } from './entry-row';
import { PaymentCard } from './payment-card';
import { ReceiptsSection } from './receipts-section';
import { RecordPaymentButton } from './record-buttons';

function CancelChargeButton({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation();
  const question = t('tenancies.charge.cancellation', { returnObjects: true });
  const cancellation = useCommand((api) => api.tenancies.cancelCharge({ id: paymentId }));
  return (
    <Column>
      <DestructiveButton question={question} command={cancellation} />
    </Column>
  );
}

export function PaymentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const now = useCurrentTime();
  const isOwner = useIsOwner();
  const payment = useRecord('payments', id);
  const tenancy = useRecord('tenancies', payment?.tenancyId);
  const entries = useRecords('ledgerEntries', { where: { paymentId: id }, orderBy: 'recordedAt' }) ?? [];

  if (!payment || !tenancy) {
    return <FallbackScreen isMissing={payment === null} />;
  }
  const ownerAction = payment.balance > 0 && <RecordPaymentButton tenancy={tenancy} payment={payment} />;
  const renterAction = tenancy.closedDate === null && <AttachReceiptButton paymentId={id} />;
  return (
    <Screen title={t('tenancies.payment.title')} footer={isOwner ? ownerAction : renterAction}>
      <Column>
        <Text color="neutral">{tenancy.address}</Text>
        <PaymentCard payment={payment} timeZone={tenancy.timeZone} now={now} />
      </Column>
      {entries.length > 0 && (
        <Section title={t('tenancies.ledger.views.history')}>
          <RowGroup>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} currency={payment.currency} />
            ))}
          </RowGroup>
        </Section>
      )}
      <ReceiptsSection paymentId={id} />
      {isOwner && payment.kind === 'charge' && !payment.isCancelled && <CancelChargeButton paymentId={id} />}
    </Screen>
  );
}
