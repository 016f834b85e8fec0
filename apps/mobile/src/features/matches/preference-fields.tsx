import { FURNISHED_OPTIONS, type PreferenceFields } from '@rental/domain/matches';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../ui/divider';
import { AmountField } from '../../ui/form/amount-field';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { SwitchField } from '../../ui/form/switch-field';
import type { FormControl } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { CityFields } from '../cities/city-fields';
import { CurrencyField } from '../cities/currency-field';
import type { PreferenceForm } from './use-preference-form';

const BED_COUNTS = [0, 1, 2, 3, 4];

export function LocationFields({ form: { control }, citySelection }: PreferenceForm): ReactNode {
  const { error } = useController({ control, name: 'cityId' }).fieldState;
  return (
    <Column gap="lg">
      <CityFields selection={citySelection} error={error?.message} />
    </Column>
  );
}

export function BudgetFields({ control }: { control: FormControl<PreferenceFields> }): ReactNode {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' }) ?? '';
  return (
    <Column gap="lg">
      <AmountField control={control} name="maxRent" label={t('matches.fields.maxRent')} currency={currency} />
      <CurrencyField control={control} name="currency" />
    </Column>
  );
}

export function HomeFields({ control }: { control: FormControl<PreferenceFields> }): ReactNode {
  const { t } = useTranslation();
  const bedOptions = BED_COUNTS.map((bedCount) => ({
    value: bedCount,
    label: bedCount === 0 ? t('matches.fields.anyBeds') : t('matches.fields.atLeast', { bedCount }),
  }));
  const furnishedOptions = FURNISHED_OPTIONS.map((value) => ({ value, label: t(`matches.furnishedOptions.${value}`) }));

  return (
    <Column gap="lg">
      <DateField control={control} name="moveIn" label={t('matches.fields.moveIn')} />
      <ChoiceField control={control} name="minBeds" label={t('matches.fields.minBeds')} options={bedOptions} />
      <ChoiceField
        control={control}
        name="furnished"
        label={t('matches.fields.furnished')}
        options={furnishedOptions}
      />
      <SwitchField control={control} name="pets" label={t('matches.fields.pets')} />
      <Divider />
      <SwitchField
        control={control}
        name="isDiscoverable"
        label={t('invitations.optIn')}
        hint={t('invitations.optInHint')}
      />
    </Column>
  );
}
