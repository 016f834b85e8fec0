import { createSuggestedOffer, getApplicationFacts, restoreVoidTerms } from '@rental/domain/leases';
import { getCalendarDate } from '@rental/domain/values';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { useLanguage } from '../../../i18n/use-language';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { OfferForm } from './offer-form';
import { useLastVoidLease } from './use-last-void-lease';

export function OfferScreen(): ReactNode {
  const language = useLanguage();
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  const { clock } = useServices();
  const application = useRecord('applications', applicationId);
  const listing = useRecord('listings', application?.listingId);
  const voidLease = useLastVoidLease({ applicationId });
  if (!application || !listing || voidLease === undefined) {
    return <FallbackScreen isMissing={application === null} />;
  }
  const today = getCalendarDate(clock.now(), listing.city.timeZone);
  const suggestedOffer = createSuggestedOffer(listing, { moveIn: application.moveIn, today, language });
  return (
    <OfferForm
      listing={listing}
      facts={getApplicationFacts(listing, application)}
      suggestedOffer={restoreVoidTerms(suggestedOffer, voidLease, today)}
      sendOffer={(api, input) => api.leases.send({ ...input, applicationId })}
    />
  );
}
