import type { Application } from '@rental/domain/applications';
import { createSuggestedOffer, OfferFields, PENDING_LEASE_STATUSES } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import { getCalendarDate } from '@rental/domain/values';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord, useRecords } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { FallbackScreen } from '../../ui/fallback-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { ListingRow } from '../listings/listing-row';
import { OfferPreviewSection } from './offer-preview-section';
import { OfferTermsSection } from './offer-terms-section';

function OfferForm({ application, listing }: { application: Application; listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { createId, clock } = useServices();
  const [id] = useState(createId);
  const pendingLease = useRecords('leases', {
    where: { listingId: listing.id, status: PENDING_LEASE_STATUSES },
    limit: 1,
  })?.[0];
  const today = getCalendarDate(clock.now(), listing.city.timeZone);
  const form = useSchemaForm(OfferFields, createSuggestedOffer(listing, application.moveIn, today));
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const send = useCommand((api, offer: OfferFields) => api.leases.send({ id, applicationId: application.id, offer }), {
    onSuccess() {
      allowLeaving();
      router.replace(`/leases/${id}`);
    },
  });

  return (
    <Screen
      title={t('leases.offer.title')}
      footer={<SubmitButton label={t('leases.offer.send')} form={form} command={send} />}
    >
      {pendingLease && pendingLease.id !== id && (
        <Banner
          tone="warning"
          message={t('leases.offer.alreadyPending', { name: pendingLease.renterName })}
          action={{ label: t('leases.review'), onPress: () => router.navigate(`/leases/${pendingLease.id}`) }}
        />
      )}
      <RowGroup>
        <ListingRow listing={listing} subtitle={t('leases.offer.recipient', { name: application.renterName })} />
      </RowGroup>
      <OfferTermsSection form={form} currency={listing.currency} />
      <OfferPreviewSection control={form.control} application={application} listing={listing} />
    </Screen>
  );
}

export function OfferScreen(): ReactNode {
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  const application = useRecord('applications', applicationId);
  const listing = useRecord('listings', application?.listingId);
  if (!application || !listing) {
    return <FallbackScreen isMissing={application === null} />;
  }
  return <OfferForm application={application} listing={listing} />;
}
