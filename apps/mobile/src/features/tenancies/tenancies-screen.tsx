import { TENANCY_STATUSES, type TenancyStatus } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecordCount } from '../../data/use-records';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { ChipGroup } from '../../ui/toggle-chip';
import { spacing } from '../../ui/tokens';
import { TenancyRow } from './tenancy-row';
import { useCurrentTime } from './use-current-time';

export function TenanciesScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [selectedStatus, setSelectedStatus] = useState<TenancyStatus>('active');
  const endedCount = useRecordCount('tenancies', { status: 'ended' }) ?? 0;
  const status = endedCount > 0 ? selectedStatus : 'active';
  const { records, loadMore } = usePagedRecords('tenancies', { where: { status }, orderBy: 'nextDueDate' });
  return (
    <Screen title={t('navigation.tabs.tenancies')} layout="fixed">
      {endedCount > 0 && (
        <Column padding="lg" style={{ paddingVertical: spacing.sm }}>
          <ChipGroup
            label={t('tenancies.list.statusFilter')}
            options={TENANCY_STATUSES.map((value) => ({ value, label: t(`tenancies.list.status.${value}`) }))}
            value={status}
            onChange={setSelectedStatus}
          />
        </Column>
      )}
      <List
        items={records}
        extraData={now}
        estimatedItemSize={96}
        onEndReached={loadMore}
        renderItem={(tenancy) => <TenancyRow tenancy={tenancy} now={now} />}
        emptyState={
          <EmptyState
            icon="key-outline"
            title={t('tenancies.list.emptyTitle')}
            message={t('tenancies.list.emptyMessage')}
            action={{ label: t('tenancies.list.emptyAction'), onPress: () => router.navigate('/listings') }}
          />
        }
      />
    </Screen>
  );
}
