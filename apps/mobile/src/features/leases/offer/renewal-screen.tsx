import { createSuggestedRenewal, getRenewalFacts, restoreVoidTerms } from '@rental/domain/leases';
import { getCalendarDate } from '@rental/domain/values';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { OfferForm } from './offer-form';
import { useLastVoidLease } from './use-last-void-lease';

export function RenewalScreen(): ReactNode {
  const { leaseId } = useLocalSearchParams<{ leaseId: string }>();
  const { clock } = useServices();
  const lease = useRecord('leases', leaseId);
  const listing = useRecord('listings', lease?.listingId);
  const voidRenewal = useLastVoidLease({ previousLeaseId: leaseId });
  if (!lease || !listing || voidRenewal === undefined) {
    return <FallbackScreen isMissing={lease === null} />;
  }
  const today = getCalendarDate(clock.now(), lease.timeZone);
  return (
    <OfferForm
      listing={listing}
      facts={getRenewalFacts(lease)}
      suggestedOffer={restoreVoidTerms(createSuggestedRenewal(lease, today), voidRenewal, today)}
      sendOffer={(api, input) => api.leases.renew({ ...input, previousLeaseId: leaseId })}
    />
  );
}
