import type { City } from '@rental/domain/cities';
import { FURNISHED_OPTIONS, type PreferenceFields } from '@rental/domain/matches';
import { getCountryCurrency } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../ui/form/amount-field';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { SwitchField } from '../../ui/form/switch-field';
import type { Form } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { CityField } from '../cities/city-field';
import { CurrencyField } from '../cities/currency-field';

const BED_COUNTS = [0, 1, 2, 3, 4];

export function PreferenceForm({ form, initialCity }: { form: Form<PreferenceFields>; initialCity?: City }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' }) ?? '';
  const bedOptions = BED_COUNTS.map((bedCount) => ({
    value: bedCount,
    label: bedCount === 0 ? t('matches.fields.anyBeds') : t('matches.fields.atLeast', { bedCount }),
  }));
  const furnishedOptions = FURNISHED_OPTIONS.map((value) => ({ value, label: t(`matches.furnishedOptions.${value}`) }));

  return (
    <Column gap="lg">
      <CityField
        control={control}
        name="cityId"
        initialCity={initialCity}
        onCountryChange={(country) => form.setValue('currency', getCountryCurrency(country))}
      />
      <AmountField control={control} name="maxRent" label={t('matches.fields.maxRent')} currency={currency} />
      <CurrencyField control={control} name="currency" />
      <ChoiceField control={control} name="minBeds" label={t('matches.fields.minBeds')} options={bedOptions} />
      <DateField control={control} name="moveIn" label={t('matches.fields.moveIn')} />
      <ChoiceField
        control={control}
        name="furnished"
        label={t('matches.fields.furnished')}
        options={furnishedOptions}
      />
      <SwitchField control={control} name="pets" label={t('matches.fields.pets')} />
      <SwitchField
        control={control}
        name="isDiscoverable"
        label={t('invitations.optIn')}
        hint={t('invitations.optInHint')}
      />
    </Column>
  );
}
