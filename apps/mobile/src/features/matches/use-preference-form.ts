import type { City } from '@rental/domain/cities';
import { PreferenceFields } from '@rental/domain/matches';
import { getCountryCurrency } from '@rental/domain/values';
import { useSchemaForm, type Form, type FormValues } from '../../ui/form/use-schema-form';
import { useCitySelection, type CitySelection } from '../cities/use-city-selection';

export interface PreferenceForm {
  form: Form<PreferenceFields>;
  citySelection: CitySelection;
}

export function usePreferenceForm(initialValues: FormValues<PreferenceFields>, initialCity?: City): PreferenceForm {
  const form = useSchemaForm(PreferenceFields, initialValues);
  const citySelection = useCitySelection({
    initialCity,
    onCityChange: (cityId) => form.setValue('cityId', cityId, { shouldDirty: true, shouldValidate: cityId !== null }),
    onCountryChange(country) {
      const currency = getCountryCurrency(country);
      if (currency !== form.getValues('currency')) {
        // Otherwise a budget of 1,500 euros would become one of 1,500 yen.
        form.setValue('maxRent', null);
        form.setValue('currency', currency);
      }
    },
  });
  return { form, citySelection };
}
