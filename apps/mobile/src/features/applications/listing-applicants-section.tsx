import { CLOSED_APPLICATION_STATUSES, OPEN_APPLICATION_STATUSES } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount, useRecords } from '../../data/use-records';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ApplicantRow } from './review/applicant-row';

const PREVIEW_COUNT = 3;

export function ListingApplicantsSection({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const where = { listingId: listing.id, status: OPEN_APPLICATION_STATUSES };
  const applications = useRecords('applications', {
    where,
    orderBy: 'submittedAt',
    direction: 'desc',
    limit: PREVIEW_COUNT,
  });
  const openCount = useRecordCount('applications', where) ?? 0;
  const closedCount = useRecordCount('applications', { ...where, status: CLOSED_APPLICATION_STATUSES }) ?? 0;
  const listPath = `/my-listings/${listing.id}/applicants`;

  if (listing.status === 'draft' || !applications) {
    return null;
  }
  return (
    <Section title={t('applications.list.title')}>
      {openCount + closedCount === 0 ? (
        <Text color="neutral">{t('applications.list.emptyMessage')}</Text>
      ) : (
        <RowGroup>
          {applications.map((application) => (
            <ApplicantRow key={application.id} application={application} listing={listing} />
          ))}
          {openCount > 0 && (
            <ListRow
              icon="people-outline"
              title={t('applications.list.open', { count: openCount })}
              onPress={() => router.navigate(listPath)}
            />
          )}
          {closedCount > 0 && (
            <ListRow
              icon="archive-outline"
              title={t('applications.list.closed', { count: closedCount })}
              onPress={() => router.navigate(`${listPath}?filter=closed`)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
