import { getCalendarDate, getCountryCurrency } from '@rental/domain/values';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { useDeviceCountry } from '../../cities/use-device-country';
import { ListingEditor, type ListingFormValues } from './listing-editor';

const emptyFields = {
  title: '',
  description: '',
  district: '',
  addressLine: '',
  rent: null,
  deposit: null,
  fees: [],
  beds: null,
  baths: 1,
  sizeM2: null,
  furnished: false,
  petsAllowed: false,
  amenities: [],
  building: { yearBuilt: null, floors: null, lift: false, laundry: 'none' },
  photoIds: [],
} satisfies Partial<ListingFormValues>;

/** With `sourceId`, starts from a copy of that listing. Otherwise only the latest listing's city carries over. */
export function NewListingScreen(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const { t } = useTranslation();
  const { createId, clock, locale } = useServices();
  const deviceCountry = useDeviceCountry();
  const [id] = useState(createId);
  const listings = useRecords('listings', {
    where: { id: sourceId },
    orderBy: 'updatedAt',
    direction: 'desc',
    limit: 1,
  });

  if (!listings) {
    return <FallbackScreen />;
  }
  const [source] = listings;
  const newFields = {
    ...emptyFields,
    cityId: source?.cityId ?? null,
    currency: source?.currency ?? getCountryCurrency(deviceCountry),
    availableFrom: getCalendarDate(clock.now(), locale.timeZone),
  };
  return (
    <ListingEditor
      title={t('listings.editor.newTitle')}
      submitLabel={t('listings.editor.saveDraft')}
      initialValues={sourceId && source ? source : newFields}
      initialCity={source?.city}
      saveFields={(api, fields) => api.listings.create({ ...fields, id })}
      onSaved={() => router.replace(`/my-listings/${id}`)}
    />
  );
}
