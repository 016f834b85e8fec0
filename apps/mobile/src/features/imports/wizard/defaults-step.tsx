import { listNeededDefaults, RENT_PERIODS, type ColumnMapping, type ImportDefaults } from '@rental/domain/imports';
import { Fragment, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../data/use-command';
import { ChoiceField } from '../../../ui/form/choice-field';
import { DateField } from '../../../ui/form/date-field';
import { NumberField } from '../../../ui/form/number-field';
import { SwitchField } from '../../../ui/form/switch-field';
import { Column } from '../../../ui/layout';
import { CityPicker } from '../../cities/city-picker';
import { CountryPicker } from '../../cities/country-picker';
import { CurrencyField } from '../../cities/currency-field';
import { ImportStepScreen } from './import-step-screen';
import type { DefaultsForm } from './use-defaults-form';

const AREA_UNITS = ['squareMetres', 'squareFeet'] as const;

interface DefaultsStepProps extends DefaultsForm {
  mapping: ColumnMapping;
  command: Command<ImportDefaults>;
  onBack(): void;
}

export function DefaultsStep(props: DefaultsStepProps): ReactNode {
  const { form, city, changeCity, changeCountry, mapping, command, onBack } = props;
  const { t } = useTranslation();
  const { control } = form;
  const country = useWatch({ control, name: 'country' }) ?? '';
  const { errors, isSubmitted } = useFormState({ control });
  const periodOptions = RENT_PERIODS.map((value) => ({ value, label: t(`imports.defaults.${value}`) }));
  const unitOptions = AREA_UNITS.map((value) => ({ value, label: t(`listings.${value}`) }));
  const fields: Record<keyof ImportDefaults, ReactNode> = {
    country: <CountryPicker country={country} onChange={changeCountry} />,
    cityId: <CityPicker country={country} city={city} error={errors.cityId?.message} onChange={changeCity} />,
    currency: <CurrencyField control={control} name="currency" />,
    rentPeriod: (
      <ChoiceField
        control={control}
        name="rentPeriod"
        label={t('imports.defaults.rentPeriod')}
        options={periodOptions}
      />
    ),
    areaUnit: (
      <ChoiceField control={control} name="areaUnit" label={t('imports.defaults.areaUnit')} options={unitOptions} />
    ),
    beds: (
      <NumberField
        control={control}
        name="beds"
        label={t('listings.fields.beds')}
        hint={t('listings.fields.bedsHint')}
      />
    ),
    baths: <NumberField control={control} name="baths" label={t('listings.fields.baths')} decimalCount={1} />,
    availableFrom: <DateField control={control} name="availableFrom" label={t('listings.fields.availableFrom')} />,
    furnished: <SwitchField control={control} name="furnished" label={t('listings.fields.furnished')} />,
    petsAllowed: <SwitchField control={control} name="petsAllowed" label={t('listings.fields.petsAllowed')} />,
  };

  return (
    <ImportStepScreen
      stepNumber={2}
      heading={t('imports.defaults.heading')}
      message={t('imports.defaults.message')}
      hasInvalidFields={isSubmitted && Object.keys(errors).length > 0}
      command={command}
      onBack={onBack}
      onContinue={form.handleSubmit((defaults) => command.run(defaults))}
    >
      <Column gap="lg">
        {listNeededDefaults(mapping).map((name) => (
          <Fragment key={name}>{fields[name]}</Fragment>
        ))}
      </Column>
    </ImportStepScreen>
  );
}
