import { getSuggestedTerm, MAX_LEASE_YEAR_COUNT, type OfferFields } from '@rental/domain/leases';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../ui/form/date-field';
import { SwitchRow } from '../../../ui/form/switch-field';
import type { Form } from '../../../ui/form/use-schema-form';
import { Section } from '../../../ui/section';

export function OfferDatesSection({ form, isRenewal }: { form: Form<OfferFields>; isRenewal: boolean }): ReactNode {
  const { control, getValues, setValue } = form;
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: 'startDate' });
  const isOpenEnded = useWatch({ control, name: 'endDate' }) === null;
  const previousStartDateRef = useRef(startDate);

  // The last day, and a first lease's due day, follow the start date as long as they have their suggested values.
  useEffect(() => {
    const previousStartDate = previousStartDateRef.current;
    previousStartDateRef.current = startDate;
    if (!startDate || !previousStartDate) {
      return;
    }
    const previousTerm = getSuggestedTerm(previousStartDate);
    const term = getSuggestedTerm(startDate);
    if (getValues('endDate') === previousTerm.endDate) {
      setValue('endDate', term.endDate);
    }
    if (getValues('dueDay') === previousTerm.dueDay && !isRenewal) {
      setValue('dueDay', term.dueDay);
    }
  }, [startDate, isRenewal, getValues, setValue]);

  function toggleOpenEnd(): void {
    const endDate = isOpenEnded && startDate ? getSuggestedTerm(startDate).endDate : null;
    setValue('endDate', endDate, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Section title={t('leases.sections.dates')}>
      <DateField control={control} name="startDate" label={t('leases.fields.startDate')} />
      {!isOpenEnded && (
        <DateField
          control={control}
          name="endDate"
          label={t('leases.fields.endDate')}
          invalidMessage={t('leases.offer.endDateRule', { limit: MAX_LEASE_YEAR_COUNT })}
        />
      )}
      <SwitchRow
        label={t('leases.noEndDate')}
        hint={t('leases.offer.noEndDateHint')}
        isOn={isOpenEnded}
        onChange={toggleOpenEnd}
      />
    </Section>
  );
}
