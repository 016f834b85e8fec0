import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount, useRecords } from '../../data/use-records';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { NEW_APPLICATIONS_QUERY } from './review/applicant-query';
import { NewApplicationRow } from './review/new-application-row';

const PREVIEW_COUNT = 5;

export function NewApplicationsSection(): ReactNode {
  const { t } = useTranslation();
  const applications = useRecords('applications', { ...NEW_APPLICATIONS_QUERY, limit: PREVIEW_COUNT }) ?? [];
  const applicationCount = useRecordCount('applications', NEW_APPLICATIONS_QUERY.where) ?? 0;
  if (applications.length === 0) {
    return null;
  }
  return (
    <Section title={t('applications.list.newTitle')}>
      <RowGroup>
        {applications.map((application) => (
          <NewApplicationRow key={application.id} application={application} />
        ))}
        {applicationCount > PREVIEW_COUNT && (
          <ListRow
            icon="people-outline"
            title={t('applications.list.allNew', { count: applicationCount })}
            onPress={() => router.navigate('/new-applications')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
