import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { ListingEditor } from './listing-editor';

export function EditListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const listing = useRecord('listings', id);

  if (!listing) {
    return <FallbackScreen isMissing={listing === null} />;
  }
  return (
    <ListingEditor
      title={t('listings.editor.editTitle')}
      submitLabel={t('common.save')}
      initialValues={listing}
      initialCity={listing.city}
      saveFields={(api, fields) => api.listings.update({ ...fields, id })}
      onSaved={() => router.back()}
    />
  );
}
