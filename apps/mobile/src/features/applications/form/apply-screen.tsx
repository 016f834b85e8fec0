import { findMissingDocumentCategories, isProfileReadyToApply, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { getCalendarDate, getLatestDate } from '@rental/domain/values';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import { ErrorState } from '../../../ui/error-state';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { Screen } from '../../../ui/screen';
import { useListing } from '../../listings/use-listing';
import { useProfileFacts } from '../../profiles/use-profile-facts';
import { useOpenApplication } from '../use-open-application';
import { ApplicationForm } from './application-form';
import { ReadinessChecklist } from './readiness-checklist';
import { useInitialDocuments } from './use-initial-documents';

/** Shows what is missing until the renter is ready to apply, and then the form. */
function ApplySteps({
  listing,
  openApplication,
}: {
  listing: Listing;
  openApplication: Application | null;
}): ReactNode {
  const { clock } = useServices();
  // Later changes come from the form itself, which then navigates on its own.
  const [initialApplication] = useState(openApplication);
  // The form stays open once it is shown, so that deleting a document does not discard what was typed.
  const [isFormOpen, setIsFormOpen] = useState(false);
  const facts = useProfileFacts();
  const documents = useInitialDocuments(initialApplication);
  const preference = useRecord('preferences', useUser().id);

  if (initialApplication?.submittedAt) {
    return <Redirect href={`/applications/${initialApplication.id}`} />;
  }
  if (!facts || !documents || preference === undefined) {
    return <FallbackScreen />;
  }
  const missingCategories = findMissingDocumentCategories(documents);
  if (!isFormOpen) {
    if (!isProfileReadyToApply(facts) || missingCategories.length > 0) {
      return <ReadinessChecklist facts={facts} missingCategories={missingCategories} />;
    }
    setIsFormOpen(true);
  }
  const today = getCalendarDate(clock.now(), listing.city.timeZone);
  const moveIn = initialApplication?.moveIn ?? getLatestDate(today, listing.availableFrom, preference?.moveIn ?? today);
  const documentIds = documents.map(({ id }) => id);
  return <ApplicationForm listing={listing} initialValues={{ ...facts, moveIn, documentIds }} />;
}

export function ApplyScreen(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { t } = useTranslation();
  const { listing, error, refetch } = useListing(listingId);
  const openApplication = useOpenApplication(listingId);

  if (listing === undefined && error) {
    return (
      <Screen title={t('applications.form.title')}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  if (!listing || openApplication === undefined) {
    return <FallbackScreen isMissing={listing === null} />;
  }
  return <ApplySteps listing={listing} openApplication={openApplication} />;
}
