import type { Payment, Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../ui/card';
import { Divider } from '../../../ui/divider';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useIsOwner } from '../../leases/use-party';
import { ChargeSheet } from './charge-sheet';
import { PaymentRow } from './payment-row';

const UNPAID_PREVIEW_COUNT = 2;

/** Keeps the last paid payment and the first few unpaid ones, in their order. */
function selectPreviewPayments(payments: Payment[]): Payment[] {
  const lastPaidPayment = payments.findLast((payment) => payment.paidAt !== null);
  const unpaidPayments = payments.filter((payment) => payment.balance > 0).slice(0, UNPAID_PREVIEW_COUNT);
  return payments.filter((payment) => payment === lastPaidPayment || unpaidPayments.includes(payment));
}

interface PaymentsSectionProps {
  tenancy: Tenancy;
  payments: Payment[];
  now: Date;
}

export function PaymentsSection({ tenancy, payments, now }: PaymentsSectionProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const [isAddingCharge, setIsAddingCharge] = useState(false);
  return (
    <Section title={t('tenancies.payments.title')}>
      <RowGroup>
        {selectPreviewPayments(payments).map((payment) => (
          <Fragment key={payment.id}>
            <PaymentRow payment={payment} timeZone={tenancy.timeZone} now={now} />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          icon="list-outline"
          title={t('tenancies.payments.all')}
          onPress={() => router.navigate(`/ledger/${tenancy.id}`)}
        />
        {isOwner && (
          <ListRow
            icon="add"
            title={t('tenancies.charge.title')}
            trailing={null}
            onPress={() => setIsAddingCharge(true)}
          />
        )}
      </RowGroup>
      {isAddingCharge && <ChargeSheet tenancy={tenancy} onClose={() => setIsAddingCharge(false)} />}
    </Section>
  );
}
