import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { ConditionReportsSection } from '../inspections/condition-reports-section';
import { RenewalSection } from '../leases/renewal-section';
import { BalanceCard } from './balance-card';
import { ChargeSheet } from './charge-sheet';
import { PaymentRow } from './payment-row';
import { TenancyLinks } from './tenancy-links';
import { useCurrentTime } from './use-current-time';
import { usePayments } from './use-payments';

export function TenancyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const isOwner = useUser().role === 'professional';
  const tenancy = useRecord('tenancies', id);
  const payments = usePayments(id);
  const now = useCurrentTime();
  const [isAddingCharge, setIsAddingCharge] = useState(false);

  if (!tenancy || !payments) {
    return <FallbackScreen isMissing={tenancy === null} />;
  }
  const header = (
    <Column gap="lg" style={{ paddingTop: spacing.sm }}>
      <Text color="neutral">{tenancy.address}</Text>
      {tenancy.status === 'ended' && <Banner tone="neutral" message={t('tenancies.ended')} />}
      <BalanceCard tenancy={tenancy} payments={payments} now={now} />
      <RowGroup>
        <TenancyLinks tenancy={tenancy} />
      </RowGroup>
      <RenewalSection tenancy={tenancy} />
      <ConditionReportsSection tenancy={tenancy} />
      <Text role="heading" variant="heading" style={{ paddingTop: spacing.sm }}>
        {t('tenancies.payments.title')}
      </Text>
    </Column>
  );
  return (
    <Screen
      title={isOwner ? tenancy.renterName : t('tenancies.title')}
      layout="fixed"
      footer={
        isOwner && (
          <Button
            variant="secondary"
            icon="add"
            label={t('tenancies.charge.title')}
            onPress={() => setIsAddingCharge(true)}
          />
        )
      }
    >
      <List
        items={payments}
        extraData={now}
        estimatedItemSize={64}
        header={header}
        emptyState={<LoadingState />}
        renderItem={(payment) => <PaymentRow payment={payment} timeZone={tenancy.timeZone} now={now} />}
      />
      {isAddingCharge && <ChargeSheet tenancy={tenancy} onClose={() => setIsAddingCharge(false)} />}
    </Screen>
  );
}
