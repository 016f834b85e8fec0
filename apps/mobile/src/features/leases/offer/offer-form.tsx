import type { ApiClient } from '@rental/contract';
import { OfferFields, PENDING_LEASE_STATUSES, type Lease, type LeaseFacts } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFirstRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { Banner } from '../../../ui/banner';
import { RowGroup } from '../../../ui/card';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { ListingRow } from '../../listings/listing-row';
import { TemplateField } from '../templates/template-field';
import { OfferDatesSection } from './offer-dates-section';
import { OfferPreviewSection } from './offer-preview-section';
import { OfferRentSection } from './offer-rent-section';

interface OfferFormProps {
  listing: Listing;
  facts: LeaseFacts;
  suggestedOffer: OfferFields;
  sendOffer(api: ApiClient, input: { id: string; offer: OfferFields }): Promise<Lease>;
}

/** The form of a first lease and of a renewal. */
export function OfferForm({ listing, facts, suggestedOffer, sendOffer }: OfferFormProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [id] = useState(createId);
  const pendingLease = useFirstRecord('leases', { where: { listingId: listing.id, status: PENDING_LEASE_STATUSES } });
  const form = useSchemaForm(OfferFields, suggestedOffer);
  const { control } = form;
  const isRenewal = facts.previousLeaseId !== null;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const send = useCommand((api, offer: OfferFields) => sendOffer(api, { id, offer }), {
    onSuccess() {
      allowLeaving();
      router.replace(`/leases/${id}`);
    },
  });

  return (
    <Screen
      title={t(isRenewal ? 'leases.renewal.offer' : 'leases.offer.title')}
      footer={
        <SubmitButton label={t(isRenewal ? 'leases.renewal.send' : 'leases.offer.send')} form={form} command={send} />
      }
    >
      {pendingLease && pendingLease.id !== id && (
        <Banner
          tone="warning"
          message={t('leases.offer.alreadyPending', { name: pendingLease.renterName })}
          action={{ label: t('leases.review'), onPress: () => router.navigate(`/leases/${pendingLease.id}`) }}
        />
      )}
      <RowGroup>
        <ListingRow listing={listing} subtitle={t('leases.offer.recipient', { name: facts.renterName })} />
      </RowGroup>
      <OfferDatesSection form={form} isRenewal={isRenewal} />
      <OfferRentSection control={control} facts={facts} />
      <Section title={t('leases.sections.wording')}>
        <TemplateField control={control} />
        <TextField
          control={control}
          name="additionalTerms"
          label={t('leases.fields.additionalTerms')}
          isOptional
          multiline
        />
      </Section>
      <OfferPreviewSection control={control} facts={facts} />
    </Screen>
  );
}
