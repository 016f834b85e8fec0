import { MAX_DUE_DAY, type LeaseFacts, type OfferFields } from '@rental/domain/leases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../ui/form/amount-field';
import { NumberField } from '../../../ui/form/number-field';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { Section } from '../../../ui/section';

export function OfferRentSection({
  control,
  facts,
}: {
  control: FormControl<OfferFields>;
  facts: LeaseFacts;
}): ReactNode {
  const { currency, previousLeaseId } = facts;
  const { t } = useTranslation();

  return (
    <Section title={t('leases.sections.rent')}>
      <AmountField control={control} name="rent" label={t('listings.fields.rent')} currency={currency} />
      <NumberField
        control={control}
        name="dueDay"
        label={t('leases.fields.dueDay')}
        hint={t('leases.offer.dueDayHint', { limit: MAX_DUE_DAY })}
      />
      {previousLeaseId === null && (
        <AmountField control={control} name="deposit" label={t('listings.fields.deposit')} currency={currency} />
      )}
    </Section>
  );
}
