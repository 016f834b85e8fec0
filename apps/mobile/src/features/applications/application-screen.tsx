import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { FallbackScreen } from '../../ui/fallback-screen';
import { RenterApplication } from './renter-application';
import { ApplicantReview } from './review/applicant-review';
import { useApplicantIds } from './review/use-applicant-ids';

export function ApplicationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const application = useRecord('applications', id);
  const listing = useRecord('listings', application?.listingId);
  const applicantIds = useApplicantIds();

  if (!application || !listing) {
    return <FallbackScreen isMissing={application === null} />;
  }
  return role === 'renter' ? (
    <RenterApplication application={application} listing={listing} />
  ) : (
    <ApplicantReview key={id} application={application} listing={listing} applicantIds={applicantIds} />
  );
}
