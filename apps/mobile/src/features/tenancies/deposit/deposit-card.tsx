import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../../data/use-records';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { StatusChip } from '../../../ui/status-chip';
import { Text } from '../../../ui/text';
import type { DepositProps } from './deposit-props';
import { useDepositSummary } from './use-deposit-summary';

function DepositRow({ deposit, tenancy }: DepositProps): ReactNode {
  const { label, amountText, isDue, responseChip } = useDepositSummary(deposit, tenancy);
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={label}
      statusText={[amountText, responseChip?.label].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/deposits/${deposit.id}`)}
    >
      <Text variant="heading" color={isDue ? 'warning' : 'text'}>
        {amountText}
      </Text>
      {responseChip && <StatusChip {...responseChip} />}
    </ListRow>
  );
}

export function DepositCard({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const deposit = useRecord('deposits', tenancy.id);
  if (!deposit || (deposit.amount === 0 && deposit.heldAmount === 0)) {
    return null;
  }
  return (
    <RowGroup>
      <DepositRow deposit={deposit} tenancy={tenancy} />
    </RowGroup>
  );
}
