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

export const EDITOR_STEPS: [EditorStep, ...EditorStep[]] = [
  { name: 'location', Fields: LocationStep, fieldNames: ['cityId', 'addressLine', 'district'] },
  { name: 'home', Fields: HomeStep, fieldNames: ['beds', 'baths', 'sizeM2', 'furnished', 'petsAllowed'] },
  { name: 'features', Fields: FeaturesStep, fieldNames: ['amenities', 'building'] },
  { name: 'costs', Fields: CostsStep, fieldNames: ['currency', 'rent', 'deposit', 'availableFrom', 'fees'] },
  { name: 'photos', Fields: PhotosStep, fieldNames: ['photoIds', 'title', 'description'] },
];
