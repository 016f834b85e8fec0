import type { ListingFields } from '@rental/domain/listings';
import type { ComponentType } from 'react';
import type { FormStep } from '../../../ui/form/use-form-steps';
import { CostsStep } from './costs-step';
import { FeaturesStep } from './features-step';
import { HomeStep } from './home-step';
import { LocationStep } from './location-step';
import { PhotosStep } from './photos-step';
import type { ListingEditor } from './use-listing-editor';

interface EditorStep extends FormStep<ListingFields, 'location' | 'home' | 'features' | 'costs' | 'photos'> {
  Fields: ComponentType<ListingEditor>;
}

type EditorSteps = [EditorStep, ...EditorStep[]];

const locationStep: EditorStep = {
  name: 'location',
  Fields: LocationStep,
  fieldNames: ['cityId', 'addressLine', 'district'],
};
const homeStep: EditorStep = {
  name: 'home',
  Fields: HomeStep,
  fieldNames: ['beds', 'baths', 'sizeM2', 'furnished', 'petsAllowed'],
};
const featuresStep: EditorStep = {
  name: 'features',
  Fields: FeaturesStep,
  fieldNames: ['amenities', 'building'],
};
const costsStep: EditorStep = {
  name: 'costs',
  Fields: CostsStep,
  fieldNames: ['currency', 'rent', 'deposit', 'availableFrom', 'fees'],
};
const photosStep: EditorStep = {
  name: 'photos',
  Fields: PhotosStep,
  fieldNames: ['photoIds', 'title', 'description'],
};

export const CREATION_STEPS: EditorSteps = [locationStep, homeStep, featuresStep, costsStep, photosStep];

/** Starts with the parts that change most often. */
export const EDITING_STEPS: EditorSteps = [photosStep, costsStep, homeStep, featuresStep, locationStep];
