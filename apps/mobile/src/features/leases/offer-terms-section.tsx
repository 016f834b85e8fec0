import {
  getSuggestedTerm,
  MAX_DUE_DAY,
  MAX_LEASE_YEAR_COUNT,
  type LeaseFacts,
  type OfferFields,
} from '@rental/domain/leases';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../ui/form/amount-field';
import { DateField } from '../../ui/form/date-field';
import { NumberField } from '../../ui/form/number-field';
import { SwitchRow } from '../../ui/form/switch-field';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-schema-form';
import { Section } from '../../ui/section';
import { TemplateField } from './templates/template-field';

export function OfferTermsSection({ form, facts }: { form: Form<OfferFields>; facts: LeaseFacts }): ReactNode {
  const { control, getFieldState, setValue } = form;
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: 'startDate' });
  const isOpenEnded = useWatch({ control, name: 'endDate' }) === null;
  const { currency, previousLeaseId } = facts;
  const isRenewal = previousLeaseId !== null;

  // The last day, and a first lease's due day, follow the start date until the owner sets them.
  useEffect(() => {
    if (startDate && !isOpenEnded && !getFieldState('endDate').isTouched) {
      setValue('endDate', getSuggestedTerm(startDate).endDate);
    }
    if (startDate && !isRenewal && !getFieldState('dueDay').isTouched) {
      setValue('dueDay', getSuggestedTerm(startDate).dueDay);
    }
  }, [startDate, isOpenEnded, isRenewal, getFieldState, setValue]);

  function toggleOpenEnd(): void {
    const endDate = isOpenEnded && startDate ? getSuggestedTerm(startDate).endDate : null;
    setValue('endDate', endDate, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Section title={t('leases.sections.terms')}>
      <DateField control={control} name="startDate" label={t('leases.fields.startDate')} />
      <SwitchRow
        label={t('leases.noEndDate')}
        hint={t('leases.offer.noEndDateHint')}
        isOn={isOpenEnded}
        onChange={toggleOpenEnd}
      />
      {!isOpenEnded && (
        <DateField
          control={control}
          name="endDate"
          label={t('leases.fields.endDate')}
          invalidMessage={t('leases.offer.endDateRule', { limit: MAX_LEASE_YEAR_COUNT })}
        />
      )}
      <AmountField control={control} name="rent" label={t('listings.fields.rent')} currency={currency} />
      <NumberField
        control={control}
        name="dueDay"
        label={t('leases.fields.dueDay')}
        hint={t('leases.offer.dueDayHint', { limit: MAX_DUE_DAY })}
      />
      {!isRenewal && (
        <AmountField control={control} name="deposit" label={t('listings.fields.deposit')} currency={currency} />
      )}
      <TemplateField control={control} isOpenEnded={isOpenEnded} />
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
