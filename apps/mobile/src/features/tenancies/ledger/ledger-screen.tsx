import type { LedgerEntry, Tenancy } from '@rental/domain/tenancies';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecord } from '../../../data/use-records';
import { EmptyState } from '../../../ui/empty-state';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { FilterBar } from '../../../ui/filter-bar';
import { List } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { useCurrentTime } from '../../../ui/use-current-time';
import { usePayments } from '../use-payments';
import { EntryRow } from './entry-row';
import { PaymentRow } from './payment-row';
import { StatementButtons } from './statement-buttons';
import { usePaymentTitle } from './use-payment-title';

const VIEWS = ['schedule', 'history'] as const;

function PaymentList({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <List
      items={usePayments(tenancy.id)}
      extraData={now}
      emptyState={<EmptyState icon="calendar-outline" title={t('tenancies.balance.settled')} />}
      renderItem={(payment) => <PaymentRow payment={payment} timeZone={tenancy.timeZone} now={now} />}
    />
  );
}

function HistoryRow({ entry, currency }: { entry: LedgerEntry; currency: string }): ReactNode {
  const paymentTitle = usePaymentTitle(useRecord('payments', entry.paymentId));
  return <EntryRow entry={entry} currency={currency} paymentTitle={paymentTitle} />;
}

function EntryList({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const { records, loadMore } = usePagedRecords('ledgerEntries', {
    where: { tenancyId: tenancy.id },
    orderBy: 'recordedAt',
    direction: 'desc',
  });
  return (
    <List
      items={records}
      onEndReached={loadMore}
      emptyState={<EmptyState icon="wallet-outline" {...t('tenancies.entries.empty', { returnObjects: true })} />}
      renderItem={(entry) => <HistoryRow entry={entry} currency={tenancy.currency} />}
    />
  );
}

export function LedgerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('schedule');
  const tenancy = useRecord('tenancies', id);

  if (!tenancy) {
    return <FallbackScreen isMissing={tenancy === null} />;
  }
  return (
    <Screen title={t('tenancies.payments.title')} layout="fixed" footer={<StatementButtons tenancy={tenancy} />}>
      <FilterBar
        label={t('tenancies.ledger.view')}
        options={VIEWS.map((value) => ({ value, label: t(`tenancies.ledger.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'schedule' ? <PaymentList tenancy={tenancy} /> : <EntryList tenancy={tenancy} />}
    </Screen>
  );
}
