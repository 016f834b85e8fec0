import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/text-field';
import { Column } from '../../../ui/layout';
import { CityFields } from '../../cities/city-fields';
import type { ListingEditor } from './use-listing-editor';

export function LocationStep({ form: { control }, citySelection }: ListingEditor): ReactNode {
  const { t } = useTranslation();
  const { error: cityError } = useController({ control, name: 'cityId' }).fieldState;

  return (
    <Column gap="lg">
      <CityFields selection={citySelection} error={cityError?.message} />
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
