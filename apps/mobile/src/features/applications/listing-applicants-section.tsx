import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/use-records';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createApplicantQuery } from './review/applicant-query';
import { ApplicantRow } from './review/applicant-row';
import { openApplicant } from './review/open-applicant';
import { useApplicantCounts } from './review/use-applicant-counts';

const PREVIEW_COUNT = 3;

export function ListingApplicantsSection({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const options = { listingId: listing.id, filter: 'open', sortField: 'submittedAt' } as const;
  const applications = useRecords('applications', { ...createApplicantQuery(options), limit: PREVIEW_COUNT });
  const { open: openCount, closed: closedCount } = useApplicantCounts(listing.id);
  const listPath = `/my-listings/${listing.id}/applicants`;

  if (!applications || (listing.status !== 'active' && openCount + closedCount === 0)) {
    return null;
  }
  return (
    <Section title={t('applications.list.title')}>
      {openCount + closedCount === 0 ? (
        <Text color="neutral">{t('applications.list.empty.open.message')}</Text>
      ) : (
        <RowGroup>
          {applications.map((application) => (
            <ApplicantRow
              key={application.id}
              application={application}
              listing={listing}
              onPress={() => openApplicant(application.id, options)}
            />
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
