import type { City } from '@rental/domain/cities';
import { ListingFields } from '@rental/domain/listings';
import { getCountryCurrency } from '@rental/domain/values';
import { useRuntime } from '../../../data/use-runtime';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm, type Form, type FormValues } from '../../../ui/form/use-schema-form';
import { useCitySelection, type CitySelection } from '../../cities/use-city-selection';
import { useUploads, type Uploads } from '../../documents/use-uploads';

export type ListingFormValues = FormValues<ListingFields>;

export interface ListingEditor {
  form: Form<ListingFields>;
  citySelection: CitySelection;
  photoUploads: Uploads;
  allowLeaving(): void;
}

/** Holds all that the user has entered, so that it outlasts moving between steps. */
export function useListingEditor(initialValues: ListingFormValues, initialCity: City | undefined): ListingEditor {
  const { api } = useRuntime();
  const form = useSchemaForm(ListingFields, initialValues);
  const citySelection = useCitySelection({
    initialCity,
    onCityChange: (cityId) => form.setValue('cityId', cityId, { shouldDirty: true, shouldValidate: cityId !== null }),
    onCountryChange(country) {
      // Another currency would change the value of amounts that are on another step, unseen.
      const { rent, deposit, fees } = form.getValues();
      if (rent === null && deposit === null && fees.length === 0) {
        form.setValue('currency', getCountryCurrency(country));
      }
    },
  });
  const photoUploads = useUploads(async ({ id, abortController }) => {
    await api.listings.confirmPhoto({ id });
    if (!abortController.signal.aborted) {
      form.setValue('photoIds', [...form.getValues('photoIds'), id], { shouldDirty: true });
    }
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty || photoUploads.hasUnfinished);

  return { form, citySelection, photoUploads, allowLeaving };
}
