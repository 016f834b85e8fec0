import { getDefaultTemplate, OfferFields, renderLeaseText, type LeaseFacts } from '@rental/domain/leases';
import { type } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { Section } from '../../../ui/section';
import { Sheet } from '../../../ui/sheet';
import { LeaseTextCard } from '../lease-text-card';
import { ScheduleCard } from '../schedule-card';

interface OfferPreviewSectionProps {
  control: FormControl<OfferFields>;
  facts: LeaseFacts;
}

/** Shows the schedule and the text that the form would send, whenever its values are valid. */
export function OfferPreviewSection({ control, facts }: OfferPreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const offer = OfferFields(useWatch({ control }));
  const template = useRecord('leaseTemplates', useWatch({ control, name: 'templateId' }) ?? undefined);

  if (offer instanceof type.errors) {
    return null;
  }
  const terms = { ...offer, ...facts };
  return (
    <Section title={t('leases.sections.schedule')}>
      <ScheduleCard terms={terms} />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t('leases.offer.preview')}
        onPress={() => setIsTextOpen(true)}
      />
      {isTextOpen && (
        <Sheet title={t('leases.sections.text')} onClose={() => setIsTextOpen(false)}>
          {!template && <Banner tone="neutral" message={t('leases.offer.localLaw')} />}
          <LeaseTextCard
            body={renderLeaseText(template ?? getDefaultTemplate(terms, offer.defaultTemplateLanguage), terms)}
          />
        </Sheet>
      )}
    </Section>
  );
}
