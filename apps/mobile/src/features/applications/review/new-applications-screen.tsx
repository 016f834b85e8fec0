import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRecords } from '../../../data/use-records';
import { List } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { NEW_APPLICATIONS_QUERY } from './applicant-query';
import { NewApplicationRow } from './new-application-row';
import { NoApplicantsState } from './no-applicants-state';

export function NewApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { records, loadMore } = usePagedRecords('applications', NEW_APPLICATIONS_QUERY);
  return (
    <Screen title={t('applications.list.newTitle')} layout="fixed">
      <List
        items={records}
        estimatedItemSize={96}
        onEndReached={loadMore}
        emptyState={<NoApplicantsState filter="undecided" />}
        renderItem={(application) => <NewApplicationRow application={application} />}
      />
    </Screen>
  );
}
