import { getSuggestedTerm, MAX_DUE_DAY, MAX_LEASE_YEAR_COUNT, type OfferFields } from '@rental/domain/leases';
import { useEffect, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../ui/form/amount-field';
import { DateField } from '../../ui/form/date-field';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-schema-form';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function OfferTermsSection({ form, currency }: { form: Form<OfferFields>; currency: string }): ReactNode {
  const { control, getFieldState, setValue } = form;
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'endDate' });
  const startDate = useWatch({ control, name: 'startDate' });

  // The last day and the due day follow the start date until the owner sets them.
  useEffect(() => {
    for (const name of ['endDate', 'dueDay'] as const) {
      if (startDate && !getFieldState(name).isTouched) {
        setValue(name, getSuggestedTerm(startDate)[name]);
      }
    }
  }, [startDate, getFieldState, setValue]);

  return (
    <Section title={t('leases.sections.terms')}>
      <DateField control={control} name="startDate" label={t('leases.fields.startDate')} />
      <DateField control={control} name="endDate" label={t('leases.fields.endDate')} />
      {errors.endDate && (
        <Text variant="caption" color="danger">
          {t('leases.offer.endDateRule', { limit: MAX_LEASE_YEAR_COUNT })}
        </Text>
      )}
      <AmountField control={control} name="rent" label={t('listings.fields.rent')} currency={currency} />
      <NumberField
        control={control}
        name="dueDay"
        label={t('leases.fields.dueDay')}
        hint={t('leases.offer.dueDayHint', { limit: MAX_DUE_DAY })}
      />
      <AmountField control={control} name="deposit" label={t('listings.fields.deposit')} currency={currency} />
      <TextField
        control={control}
        name="additionalTerms"
        label={t('leases.fields.additionalTerms')}
        isOptional
        multiline
      />
    </Section>
  );
}
