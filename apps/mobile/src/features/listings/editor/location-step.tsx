import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/text-field';
import { Column } from '../../../ui/layout';
import { CityPicker } from '../../cities/city-picker';
import { CountryPicker } from '../../cities/country-picker';
import type { ListingEditor } from './use-listing-editor';

export function LocationStep({
  form: { control },
  country,
  city,
  changeCountry,
  changeCity,
}: ListingEditor): ReactNode {
  const { t } = useTranslation();
  const { error: cityError } = useController({ control, name: 'cityId' }).fieldState;

  return (
    <Column gap="lg">
      <CountryPicker country={country} onChange={changeCountry} />
      <CityPicker country={country} city={city} error={cityError?.message} onChange={changeCity} />
      <TextField control={control} name="addressLine" label={t('listings.fields.addressLine')} autoCapitalize="words" />
      <TextField
        control={control}
        name="district"
        label={t('listings.fields.district')}
        autoCapitalize="words"
        isOptional
      />
    </Column>
  );
}
