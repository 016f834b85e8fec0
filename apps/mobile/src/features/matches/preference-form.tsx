import type { City } from '@rental/domain/cities';
import { FURNISHED_OPTIONS, type PreferenceFields } from '@rental/domain/matches';
import { getCountryCurrency } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { AmountField } from '../../ui/form/amount-field';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { SwitchField } from '../../ui/form/switch-field';
import type { Form } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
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

  function applyCountryCurrency(country: string): void {
    const countryCurrency = getCountryCurrency(country);
    if (countryCurrency !== currency) {
      // Otherwise a budget of 1,500 euros would become one of 1,500 yen.
      form.setValue('maxRent', null);
      form.setValue('currency', countryCurrency);
    }
  }

  return (
    <Column gap="xl">
      <Section title={t('matches.sections.location')}>
        <CityField control={control} name="cityId" initialCity={initialCity} onCountryChange={applyCountryCurrency} />
      </Section>
      <Section title={t('matches.sections.budget')}>
        <AmountField control={control} name="maxRent" label={t('matches.fields.maxRent')} currency={currency} />
        <CurrencyField control={control} name="currency" />
      </Section>
      <Section title={t('matches.sections.home')} gap="lg">
        <DateField control={control} name="moveIn" label={t('matches.fields.moveIn')} />
        <ChoiceField control={control} name="minBeds" label={t('matches.fields.minBeds')} options={bedOptions} />
        <ChoiceField
          control={control}
          name="furnished"
          label={t('matches.fields.furnished')}
          options={furnishedOptions}
        />
        <SwitchField control={control} name="pets" label={t('matches.fields.pets')} />
      </Section>
      <Card>
        <SwitchField
          control={control}
          name="isDiscoverable"
          label={t('invitations.optIn')}
          hint={t('invitations.optInHint')}
        />
      </Card>
    </Column>
  );
}
