import type { Application } from '@rental/domain/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordQuery } from '../../../data/records';
import { usePagedRecords, useRecord } from '../../../data/use-records';
import { List } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { ApplicantRow } from './applicant-row';
import { NoApplicantsState } from './no-applicants-state';

export const NEW_APPLICATIONS_QUERY: RecordQuery<Application> = {
  where: { status: 'submitted' },
  orderBy: 'submittedAt',
  direction: 'desc',
};

export function NewApplicationRow({ application }: { application: Application }): ReactNode {
  const listing = useRecord('listings', application.listingId);
  return listing ? <ApplicantRow application={application} listing={listing} subtitle={listing.title} /> : null;
}

export function NewApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { records, loadMore } = usePagedRecords('applications', NEW_APPLICATIONS_QUERY);
  return (
    <Screen title={t('applications.list.newTitle')} layout="fixed">
      <List
        items={records}
        estimatedItemSize={96}
        onEndReached={loadMore}
        emptyState={<NoApplicantsState />}
        renderItem={(application) => <NewApplicationRow application={application} />}
      />
    </Screen>
  );
}
