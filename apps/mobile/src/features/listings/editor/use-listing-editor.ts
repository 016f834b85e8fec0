import type { City } from '@rental/domain/cities';
import { ListingFields } from '@rental/domain/listings';
import { getCountryCurrency } from '@rental/domain/values';
import { useState } from 'react';
import { useRuntime } from '../../../data/use-runtime';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm, type Form, type FormValues } from '../../../ui/form/use-schema-form';
import { useDeviceCountry } from '../../cities/use-device-country';
import { useUploads, type Uploads } from '../../documents/use-uploads';

export type ListingFormValues = FormValues<ListingFields>;

export interface ListingEditor {
  form: Form<ListingFields>;
  country: string;
  city: City | undefined;
  photoUploads: Uploads;
  isUploading: boolean;
  changeCountry(country: string): void;
  changeCity(city: City | undefined): void;
  allowLeaving(): void;
}

/** Holds all that the user has entered, so that it outlasts moving between steps. */
export function useListingEditor(initialValues: ListingFormValues, initialCity: City | undefined): ListingEditor {
  const { api } = useRuntime();
  const deviceCountry = useDeviceCountry();
  const [country, setCountry] = useState(initialCity?.country ?? deviceCountry);
  const [city, setCity] = useState(initialCity);
  const form = useSchemaForm(ListingFields, initialValues);
  const photoUploads = useUploads(async ({ id, abortController }) => {
    await api.listings.confirmPhoto({ id });
    if (!abortController.signal.aborted) {
      form.setValue('photoIds', [...form.getValues('photoIds'), id], { shouldDirty: true });
    }
  });
  const isUploading = photoUploads.items.some((upload) => !upload.error);
  const allowLeaving = useLeaveGuard(form.formState.isDirty || isUploading);

  function changeCity(nextCity: City | undefined): void {
    setCity(nextCity);
    form.setValue('cityId', nextCity?.id ?? null, { shouldDirty: true, shouldValidate: nextCity !== undefined });
  }

  function changeCountry(nextCountry: string): void {
    if (nextCountry === country) {
      return;
    }
    setCountry(nextCountry);
    changeCity(undefined);
    // Amounts are minor units of the currency, so only the step that shows them may change it afterwards.
    const { rent, deposit, fees } = form.getValues();
    if (rent === null && deposit === null && fees.length === 0) {
      form.setValue('currency', getCountryCurrency(nextCountry));
    }
  }

  return { form, country, city, photoUploads, isUploading, changeCountry, changeCity, allowLeaving };
}
