import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/text-field';
import { Column } from '../../../ui/layout';
import { PhotosField } from './photos-field';
import type { ListingEditor } from './use-listing-editor';

export function PhotosStep({ form: { control }, photoUploads }: ListingEditor): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <PhotosField control={control} uploads={photoUploads} />
      <TextField
        control={control}
        name="title"
        label={t('listings.fields.title')}
        hint={t('listings.fields.titleHint')}
      />
      <TextField control={control} name="description" label={t('listings.fields.description')} multiline isOptional />
    </Column>
  );
}
