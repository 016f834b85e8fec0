import { OPEN_APPLICATION_STATUSES, CLOSED_APPLICATION_STATUSES } from '@rental/domain/applications';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecordCount } from '../../../data/use-records';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { Column, Row } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ChipGroup } from '../../../ui/toggle-chip';
import { spacing } from '../../../ui/tokens';
import { ApplicantList } from './applicant-list';
import { useDeclineCommand } from './use-decline-command';

const SORT_ORDERS = [
  { orderBy: 'submittedAt', direction: 'desc' },
  { orderBy: 'comparableIncome', direction: 'desc' },
  { orderBy: 'moveIn', direction: 'asc' },
] as const;

export function ApplicantsScreen(): ReactNode {
  const { id: listingId, filter } = useLocalSearchParams<{ id: string; filter?: 'closed' }>();
  const { t } = useTranslation();
  const isClosed = filter === 'closed';
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>(SORT_ORDERS[0]);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const listing = useRecord('listings', listingId);
  const where = { listingId, status: isClosed ? CLOSED_APPLICATION_STATUSES : OPEN_APPLICATION_STATUSES };
  const applicationCount = useRecordCount('applications', where) ?? 0;
  const decline = useDeclineCommand(listingId, () => setSelectedIds(null));

  if (!listing) {
    return <FallbackScreen isMissing={listing === null} />;
  }
  const footer = selectedIds ? (
    <>
      <ErrorBanner error={decline.error} />
      <Row gap="sm">
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={() => setSelectedIds(null)} />
        <Button
          flex={1}
          variant="danger"
          label={t('applications.decline.selected', { count: selectedIds.length })}
          isBusy={decline.isRunning}
          isDisabled={selectedIds.length === 0}
          onPress={() => decline.run(selectedIds)}
        />
      </Row>
    </>
  ) : (
    <Button variant="secondary" label={t('applications.decline.several')} onPress={() => setSelectedIds([])} />
  );
  return (
    <Screen
      title={t(isClosed ? 'applications.list.closedTitle' : 'applications.list.title')}
      layout="fixed"
      footer={!isClosed && applicationCount > 0 && footer}
    >
      <Column gap="sm" padding="lg" style={{ paddingVertical: spacing.sm }}>
        <Text color="neutral" numberOfLines={1}>
          {listing.title}
        </Text>
        <ChipGroup
          label={t('applications.list.sortLabel')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`applications.list.sort.${value.orderBy}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
        />
      </Column>
      {/* A new order starts again from the top of the list. */}
      <ApplicantList
        key={sortOrder.orderBy}
        listing={listing}
        query={{ where, ...sortOrder }}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </Screen>
  );
}
