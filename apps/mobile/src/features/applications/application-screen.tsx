import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { FallbackScreen } from '../../ui/fallback-screen';
import { RenterApplication } from './renter-application';
import { ApplicantReview } from './review/applicant-review';

export function ApplicationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const application = useRecord('applications', id);
  const listing = useRecord('listings', application?.listingId);

  if (!application || !listing) {
    return <FallbackScreen isMissing={application === null} />;
  }
  return role === 'renter' ? (
    <RenterApplication application={application} listing={listing} />
  ) : (
    <ApplicantReview application={application} listing={listing} />
  );
}
