import type { Application } from '@rental/domain/applications';
import type { ReactNode } from 'react';
import { useRecord } from '../../../data/use-records';
import { ApplicantRow } from './applicant-row';
import { openApplicant } from './open-applicant';

export function NewApplicationRow({ application }: { application: Application }): ReactNode {
  const { id, listingId } = application;
  const listing = useRecord('listings', listingId);
  if (!listing) {
    return null;
  }
  return (
    <ApplicantRow
      isStandalone
      application={application}
      listing={listing}
      onPress={() => openApplicant(id, { listingId, filter: 'undecided', sortField: 'submittedAt' })}
    />
  );
}
