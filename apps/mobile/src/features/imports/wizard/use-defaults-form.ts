import type { City } from '@rental/domain/cities';
import { ImportDefaults, listNeededDefaults, type TableSummary } from '@rental/domain/imports';
import { getAreaUnit, type Listing } from '@rental/domain/listings';
import { getCalendarDate, getCountryCurrency } from '@rental/domain/values';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useServices } from '../../../data/use-runtime';
import { useSchemaForm, type Form } from '../../../ui/form/use-schema-form';
import { useDeviceCountry } from '../../cities/use-device-country';

export interface DefaultsForm {
  form: Form<ImportDefaults>;
  isDirty: boolean;
  city: City | undefined;
  changeCity(city: City | undefined): void;
  changeCountry(country: string): void;
}

/** Holds the values for what a file lacks, so that they outlast moving between steps. */
export function useDefaultsForm(
  { mapping, rentPeriod, areaUnit }: TableSummary,
  latestListing: Listing | null | undefined,
): DefaultsForm {
  const { clock, locale } = useServices();
  const deviceCountry = useDeviceCountry();
  const initialCountry = latestListing?.city.country ?? deviceCountry;
  const [city, setCity] = useState<City>();
  const form = useSchemaForm(ImportDefaults, {
    country: initialCountry,
    currency: latestListing?.currency ?? getCountryCurrency(initialCountry),
    rentPeriod: rentPeriod ?? 'month',
    areaUnit: areaUnit ?? getAreaUnit(initialCountry),
    baths: 1,
    furnished: false,
    petsAllowed: false,
    availableFrom: getCalendarDate(clock.now(), locale.timeZone),
  });
  const { control, getValues, setValue, unregister } = form;
  const { isDirty, isSubmitted } = useFormState({ control });

  // These two have no sensible preset. The schema refuses them while they are null, and not while they are absent.
  useEffect(() => {
    for (const name of ['cityId', 'beds'] as const) {
      if (listNeededDefaults(mapping).includes(name)) {
        setValue(name, getValues(name) ?? null);
      } else if (getValues(name) === null) {
        unregister(name);
      }
    }
  }, [mapping, getValues, setValue, unregister]);

  function changeCity(nextCity: City | undefined): void {
    setCity(nextCity);
    if (listNeededDefaults(mapping).includes('cityId')) {
      setValue('cityId', nextCity?.id ?? null, { shouldDirty: true, shouldValidate: isSubmitted });
    }
  }

  function changeCountry(country: string): void {
    if (country === getValues('country')) {
      return;
    }
    setValue('country', country, { shouldDirty: true });
    setValue('currency', getCountryCurrency(country));
    setValue('areaUnit', areaUnit ?? getAreaUnit(country));
    changeCity(undefined);
  }

  return { form, isDirty, city, changeCity, changeCountry };
}
