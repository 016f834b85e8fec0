import type { Lease } from '@rental/domain/leases';
import { calculateMonthlyTotal } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Divider } from '../../ui/divider';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RentText } from '../listings/rent-text';
import { TermRows } from './term-rows';

export function LeaseSummaryCard({ lease }: { lease: Lease }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  return (
    <Card>
      <Column gap="none">
        <RentText rent={calculateMonthlyTotal(lease)} currency={lease.currency} />
        <Text color="neutral">{lease.address}</Text>
      </Column>
      <Divider />
      <TermRows lease={lease} />
      <DetailRow
        label={t(lease.previousLeaseId ? 'leases.renewal.deposit' : 'listings.fields.deposit')}
        value={formatMoney(lease.deposit, lease.currency)}
      />
      <Divider />
      <DetailRow label={t('leases.parties.owner')} value={lease.ownerName} />
      <DetailRow label={t('leases.parties.renter')} value={lease.renterName} />
    </Card>
  );
}
