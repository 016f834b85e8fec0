import {
  MAX_DECLINE_COUNT,
  OPEN_APPLICATION_STATUSES,
  CLOSED_APPLICATION_STATUSES,
  type Application,
} from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecord } from '../../../data/use-records';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorBanner } from '../../../ui/error-banner';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ChipGroup } from '../../../ui/toggle-chip';
import { spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ApplicantRow } from './applicant-row';
import { useDeclineCommand } from './use-decline-command';

const SORT_ORDERS = [
  { orderBy: 'submittedAt', direction: 'desc' },
  { orderBy: 'comparableIncome', direction: 'desc' },
  { orderBy: 'moveIn', direction: 'asc' },
] as const;

interface SelectableRowProps {
  application: Application;
  listing: Listing;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

function SelectableRow({ application, listing, selectedIds, onChange }: SelectableRowProps): ReactNode {
  const isSelected = selectedIds.includes(application.id);
  return (
    <Touchable
      role="checkbox"
      label={application.renterName}
      aria-checked={isSelected}
      disabled={!isSelected && selectedIds.length >= MAX_DECLINE_COUNT}
      onPress={() =>
        onChange(isSelected ? selectedIds.filter((id) => id !== application.id) : [...selectedIds, application.id])
      }
    >
      <ApplicantRow
        application={application}
        listing={listing}
        trailing={<Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color="accent" size={28} />}
        onPress={undefined}
      />
    </Touchable>
  );
}

export function ApplicantsScreen(): ReactNode {
  const { id: listingId, filter } = useLocalSearchParams<{ id: string; filter?: 'closed' }>();
  const { t } = useTranslation();
  const isClosed = filter === 'closed';
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>(SORT_ORDERS[0]);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const listing = useRecord('listings', listingId);
  const { records, loadMore } = usePagedRecords('applications', {
    ...sortOrder,
    where: { listingId, status: isClosed ? CLOSED_APPLICATION_STATUSES : OPEN_APPLICATION_STATUSES },
  });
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
      footer={!isClosed && Boolean(records?.length) && footer}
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
      <List
        items={records}
        extraData={[selectedIds, listing]}
        estimatedItemSize={96}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('applications.list.emptyTitle')}
            message={t('applications.list.emptyMessage')}
          />
        }
        renderItem={(application) =>
          selectedIds ? (
            <SelectableRow
              application={application}
              listing={listing}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          ) : (
            <ApplicantRow application={application} listing={listing} />
          )
        }
      />
    </Screen>
  );
}
