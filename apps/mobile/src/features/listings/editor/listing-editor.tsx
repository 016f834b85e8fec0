import type { ApiClient } from '@rental/contract';
import type { City } from '@rental/domain/cities';
import { ListingFields } from '@rental/domain/listings';
import { getCountryCurrency } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRuntime } from '../../../data/use-runtime';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm, type FormValues } from '../../../ui/form/use-schema-form';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { CityField } from '../../cities/city-field';
import { useDeviceCountry } from '../../cities/use-device-country';
import { useUploads } from '../../documents/use-uploads';
import { CostsSection } from './costs-section';
import { PhotosSection } from './photos-section';
import { AmenitiesSection, BuildingSection, HomeSection } from './property-sections';

export type ListingFormValues = FormValues<ListingFields>;

interface ListingEditorProps {
  title: string;
  submitLabel: string;
  initialValues: ListingFormValues;
  initialCity: City | undefined;
  saveFields(api: ApiClient, fields: ListingFields): Promise<unknown>;
  onSaved(): void;
}

export function ListingEditor(props: ListingEditorProps): ReactNode {
  const { title, submitLabel, initialValues, initialCity, saveFields, onSaved } = props;
  const { t } = useTranslation();
  const { api } = useRuntime();
  const deviceCountry = useDeviceCountry();
  const [country, setCountry] = useState(initialCity?.country ?? deviceCountry);
  const form = useSchemaForm(ListingFields, initialValues);
  const { control } = form;

  const photoUploads = useUploads(async ({ id }) => {
    await api.listings.confirmPhoto({ id });
    form.setValue('photoIds', [...form.getValues('photoIds'), id], { shouldDirty: true });
  });
  const isUploading = photoUploads.items.some((upload) => !upload.error);
  const allowLeaving = useLeaveGuard(form.formState.isDirty || isUploading);
  const save = useCommand(saveFields, {
    onSuccess() {
      allowLeaving();
      onSaved();
    },
  });

  function changeCountry(nextCountry: string): void {
    setCountry(nextCountry);
    form.setValue('currency', getCountryCurrency(nextCountry));
  }

  return (
    <Screen
      title={title}
      footer={<SubmitButton label={submitLabel} form={form} command={save} isDisabled={isUploading} />}
    >
      <PhotosSection control={control} uploads={photoUploads} />
      <Section title={t('listings.sections.about')}>
        <TextField control={control} name="title" label={t('listings.fields.title')} />
        <TextField control={control} name="description" label={t('listings.fields.description')} multiline isOptional />
      </Section>
      <Section title={t('listings.sections.location')}>
        <CityField control={control} name="cityId" initialCity={initialCity} onCountryChange={changeCountry} />
        <TextField
          control={control}
          name="addressLine"
          label={t('listings.fields.addressLine')}
          autoCapitalize="words"
        />
        <TextField control={control} name="district" label={t('listings.fields.district')} isOptional />
      </Section>
      <CostsSection control={control} />
      <HomeSection control={control} country={country} />
      <AmenitiesSection control={control} />
      <BuildingSection control={control} />
    </Screen>
  );
}
