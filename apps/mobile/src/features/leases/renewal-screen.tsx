import { createSuggestedRenewal, getRenewalFacts } from '@rental/domain/leases';
import { getCalendarDate } from '@rental/domain/values';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';
import { FallbackScreen } from '../../ui/fallback-screen';
import { OfferForm } from './offer-form';

export function RenewalScreen(): ReactNode {
  const { leaseId } = useLocalSearchParams<{ leaseId: string }>();
  const { clock } = useServices();
  const lease = useRecord('leases', leaseId);
  const listing = useRecord('listings', lease?.listingId);
  if (!lease || !listing) {
    return <FallbackScreen isMissing={lease === null} />;
  }
  return (
    <OfferForm
      listing={listing}
      facts={getRenewalFacts(lease)}
      suggestedOffer={createSuggestedRenewal(lease, getCalendarDate(clock.now(), lease.timeZone))}
      sendOffer={(api, input) => api.leases.renew({ ...input, previousLeaseId: leaseId })}
    />
  );
}
