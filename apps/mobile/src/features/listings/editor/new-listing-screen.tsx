import type { City } from '@rental/domain/cities';
import type { ListingFields } from '@rental/domain/listings';
import { getCalendarDate, getCountryCurrency, getLatestDate } from '@rental/domain/values';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { useFormSteps } from '../../../ui/form/use-form-steps';
import { StepScreen } from '../../../ui/step-screen';
import { useDeviceCountry } from '../../cities/use-device-country';
import { useLatestListing } from '../use-latest-listing';
import { CREATION_STEPS } from './editor-steps';
import { useListingEditor, type ListingFormValues } from './use-listing-editor';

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

function NewListingForm({
  initialValues,
  initialCity,
}: {
  initialValues: ListingFormValues;
  initialCity?: City;
}): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(useServices().createId);
  const editor = useListingEditor(initialValues, initialCity);
  const save = useCommand((api, fields: ListingFields) => api.listings.create({ ...fields, id }), {
    onSuccess() {
      editor.allowLeaving();
      router.replace(`/my-listings/${id}`);
    },
  });
  const { step, isLastStep, screenProps } = useFormSteps(editor.form, CREATION_STEPS, save);

  return (
    <StepScreen
      {...screenProps}
      title={t('listings.editor.newTitle')}
      heading={t(`listings.editor.${step.name}.heading`)}
      message={t(`listings.editor.${step.name}.message`)}
      continueLabel={isLastStep ? t('listings.editor.saveDraft') : undefined}
      isDisabled={isLastStep && editor.photoUploads.hasUnfinished}
    >
      <step.Fields {...editor} />
    </StepScreen>
  );
}

/** With `sourceId`, starts from a copy of that listing. Otherwise only the latest listing's city and currency carry over. */
export function NewListingScreen(): ReactNode {
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();
  const { clock, locale } = useServices();
  const deviceCountry = useDeviceCountry();
  const source = useRecord('listings', sourceId);
  const latestListing = useLatestListing();
  const today = getCalendarDate(clock.now(), locale.timeZone);

  if (source) {
    const availableFrom = getLatestDate(source.availableFrom, today);
    return <NewListingForm initialValues={{ ...source, availableFrom }} initialCity={source.city} />;
  }
  if (sourceId || latestListing === undefined) {
    return <FallbackScreen isMissing={source === null} />;
  }

  const initialValues = {
    ...emptyFields,
    cityId: latestListing?.cityId ?? null,
    currency: latestListing?.currency ?? getCountryCurrency(deviceCountry),
    availableFrom: today,
  };
  return <NewListingForm initialValues={initialValues} initialCity={latestListing?.city} />;
}
