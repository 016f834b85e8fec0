import type { Application } from '@rental/domain/applications';
import { DEFAULT_LEASE_TEMPLATE, OfferFields, renderLeaseText } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import { type } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { FormControl } from '../../ui/form/use-schema-form';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { LeaseTextCard } from './lease-text-card';
import { ScheduleCard } from './schedule-card';

interface OfferPreviewSectionProps {
  control: FormControl<OfferFields>;
  application: Application;
  listing: Listing;
}

/** Shows the schedule and the text that the form would send, whenever its values are valid. */
export function OfferPreviewSection({ control, application, listing }: OfferPreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const offer = OfferFields(useWatch({ control }));

  if (offer instanceof type.errors) {
    return null;
  }
  return (
    <Section title={t('leases.sections.schedule')}>
      <ScheduleCard terms={{ ...offer, fees: listing.fees, currency: listing.currency }} />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('leases.offer.preview')}
        onPress={() => setIsTextOpen(true)}
      />
      {isTextOpen && (
        <Sheet title={t('leases.sections.text')} onClose={() => setIsTextOpen(false)}>
          <Banner tone="neutral" message={t('leases.offer.localLaw')} />
          <LeaseTextCard body={renderLeaseText(DEFAULT_LEASE_TEMPLATE, { listing, application, offer })} />
        </Sheet>
      )}
    </Section>
  );
}
