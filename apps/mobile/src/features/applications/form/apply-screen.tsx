import { findMissingDocumentCategories, isProfileReadyToApply, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { getCalendarDate, getLatestDate } from '@rental/domain/values';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { useListing } from '../../listings/use-listing';
import { useProfileFacts } from '../../profiles/use-profile-facts';
import { useOpenApplication } from '../use-open-application';
import { ApplicationForm } from './application-form';
import { ReadinessChecklist } from './readiness-checklist';
import { useInitialDocuments } from './use-initial-documents';

interface ApplyStepsProps {
  listing: Listing;
  openApplication: Application | null;
}

/** Shows what is missing until the renter is ready to apply, and then the form. */
function ApplySteps({ listing, openApplication }: ApplyStepsProps): ReactNode {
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

  const isReady = isProfileReadyToApply(facts) && findMissingDocumentCategories(documents).length === 0;
  if (isReady && !isFormOpen) {
    setIsFormOpen(true);
  }
  if (!isFormOpen) {
    return <ReadinessChecklist facts={facts} />;
  }

  const today = getCalendarDate(clock.now(), listing.city.timeZone);
  const moveIn = initialApplication
    ? getLatestDate(today, initialApplication.moveIn)
    : getLatestDate(today, listing.availableFrom, preference?.moveIn ?? today);
  const documentIds = documents.map(({ id }) => id);
  return <ApplicationForm listing={listing} initialValues={{ ...facts, moveIn, documentIds }} />;
}

export function ApplyScreen(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { listing, error, refetch } = useListing(listingId);
  const openApplication = useOpenApplication(listingId);

  if (!listing) {
    return <FallbackScreen isMissing={listing === null} error={error} onRetry={refetch} />;
  }
  return openApplication === undefined ? (
    <FallbackScreen />
  ) : (
    <ApplySteps listing={listing} openApplication={openApplication} />
  );
}
