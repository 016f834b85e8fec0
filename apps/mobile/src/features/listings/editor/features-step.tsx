import { AMENITIES, LAUNDRY_OPTIONS, type Amenity, type ListingFields } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/form/choice-field';
import { NumberField } from '../../../ui/form/number-field';
import { SwitchField } from '../../../ui/form/switch-field';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { ToggleChip } from '../../../ui/toggle-chip';
import type { ListingEditor } from './use-listing-editor';

function AmenitiesField({ control }: { control: FormControl<ListingFields> }): ReactNode {
  const { t } = useTranslation();
  const { value: amenities, onChange } = useController({ control, name: 'amenities' }).field;

  function toggleAmenity(amenity: Amenity): void {
    onChange(amenities.includes(amenity) ? amenities.filter((other) => other !== amenity) : [...amenities, amenity]);
  }

  return (
    <Row gap="sm" shouldWrap>
      {AMENITIES.map((amenity) => (
        <ToggleChip
          key={amenity}
          role="checkbox"
          label={t(`listings.amenities.${amenity}`)}
          isSelected={amenities.includes(amenity)}
          onPress={() => toggleAmenity(amenity)}
        />
      ))}
    </Row>
  );
}

export function FeaturesStep({ form: { control } }: ListingEditor): ReactNode {
  const { t } = useTranslation();
  const laundryOptions = LAUNDRY_OPTIONS.map((value) => ({ value, label: t(`listings.laundryOptions.${value}`) }));

  return (
    <>
      <AmenitiesField control={control} />
      <Section title={t('listings.sections.building')} gap="lg">
        <NumberField control={control} name="building.yearBuilt" label={t('listings.fields.yearBuilt')} isOptional />
        <NumberField control={control} name="building.floors" label={t('listings.fields.floors')} isOptional />
        <ChoiceField
          control={control}
          name="building.laundry"
          label={t('listings.fields.laundry')}
          options={laundryOptions}
        />
        <SwitchField control={control} name="building.lift" label={t('listings.fields.lift')} />
      </Section>
    </>
  );
}
