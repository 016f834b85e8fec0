import type { Listing } from '@rental/domain/listings';
import type { Tenancy } from '@rental/domain/tenancies';
import { addDays, getCalendarDate, getLatestDate } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { PublishErrorBanner } from './publish-error-banner';
import { TermsSheet } from './terms-sheet';

function PublishButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const publish = useCommand((api) => api.listings.publish({ id: listingId }), { onSuccess: playSuccessHaptic });
  return (
    <>
      <PublishErrorBanner error={publish.error} />
      <Button label={t('listings.manage.publish')} isBusy={publish.isRunning} onPress={publish.run} />
    </>
  );
}

/** `tenancy` is the listing's latest one. While the listing still has the terms from before it, new ones are asked for. */
export function PublishFooter({ listing, tenancy }: { listing: Listing; tenancy: Tenancy | null }): ReactNode {
  const { t } = useTranslation();
  const today = getCalendarDate(useServices().clock.now(), listing.city.timeZone);
  const [isEditingTerms, setIsEditingTerms] = useState(false);
  const hasOutdatedTerms = tenancy && (tenancy.endDate === null || listing.availableFrom <= tenancy.endDate);
  // An unverified owner gets the plain button, whose error leads to verification.
  const shouldAskForTerms = hasOutdatedTerms && listing.isOwnerVerified;
  const suggestedDate = tenancy?.endDate ? getLatestDate(addDays(tenancy.endDate, 1), today) : null;

  return (
    <>
      {shouldAskForTerms ? (
        <Button label={t('listings.manage.letAgain')} onPress={() => setIsEditingTerms(true)} />
      ) : (
        <PublishButton listingId={listing.id} />
      )}
      {isEditingTerms && (
        <TermsSheet
          shouldPublish
          listing={listing}
          availableFrom={suggestedDate}
          onClose={() => setIsEditingTerms(false)}
        />
      )}
    </>
  );
}
