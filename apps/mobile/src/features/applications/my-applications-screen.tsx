import { sortOpenFirst, type Application } from '@rental/domain/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords, useRecord, useRecordCount } from '../../data/use-records';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { InvitationsSection } from '../invitations/invitations-section';
import { ListingRow } from '../listings/listing-row';
import { UpcomingViewingsSection } from '../viewings/upcoming-viewings-section';
import { useUpcomingViewings } from '../viewings/use-upcoming';
import { ApplicationStatusChip } from './application-status-chip';

function ApplicationRow({ application: { id, listingId, status } }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const listing = useRecord('listings', listingId);
  if (!listing) {
    return null;
  }
  return (
    <ListingRow
      listing={listing}
      statusText={t(`applications.status.${status}`)}
      onPress={() => router.navigate(`/applications/${id}`)}
    >
      <ApplicationStatusChip status={status} />
    </ListingRow>
  );
}

function ApplicationsHeader(): ReactNode {
  const { t } = useTranslation();
  const viewingCount = useUpcomingViewings().viewings?.length;
  const invitationCount = useRecordCount('invitations');
  if (!viewingCount && !invitationCount) {
    return null;
  }
  return (
    <Column gap="xl">
      <UpcomingViewingsSection />
      <InvitationsSection />
      <Text role="heading" variant="heading">
        {t('navigation.tabs.applications')}
      </Text>
    </Column>
  );
}

export function MyApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { records, loadMore } = usePagedRecords('applications', { orderBy: 'updatedAt', direction: 'desc' });
  return (
    <Screen title={t('navigation.tabs.applications')} layout="fixed">
      <List
        items={records && sortOpenFirst(records)}
        estimatedItemSize={96}
        header={<ApplicationsHeader />}
        onEndReached={loadMore}
        renderItem={(application) => <ApplicationRow application={application} />}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t('applications.empty.title')}
            message={t('applications.empty.message')}
            action={{ label: t('applications.empty.action'), onPress: () => router.navigate('/matches') }}
          />
        }
      />
    </Screen>
  );
}
