import {
  AMENITIES,
  getAreaUnit,
  LAUNDRY_OPTIONS,
  SQUARE_METRES_PER_UNIT,
  type Amenity,
  type ListingFields,
} from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/form/choice-field';
import { DateField } from '../../../ui/form/date-field';
import { NumberField } from '../../../ui/form/number-field';
import { SwitchField } from '../../../ui/form/switch-field';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { Column, Row } from '../../../ui/layout';
import { Section } from '../../../ui/section';
import { ToggleChip } from '../../../ui/toggle-chip';

interface SectionProps {
  control: FormControl<ListingFields>;
}

export function HomeSection({ control, country }: SectionProps & { country: string }): ReactNode {
  const { t } = useTranslation();
  const areaUnit = getAreaUnit(country);
  return (
    <Section title={t('listings.sections.home')}>
      <Row align="flex-start">
        <Column flex={1}>
          <NumberField
            control={control}
            name="beds"
            label={t('listings.fields.beds')}
            hint={t('listings.fields.bedsHint')}
          />
        </Column>
        <Column flex={1}>
          <NumberField control={control} name="baths" label={t('listings.fields.baths')} decimalCount={1} />
        </Column>
      </Row>
      <NumberField
        isOptional
        control={control}
        name="sizeM2"
        label={t('listings.fields.size')}
        decimalCount={2}
        unit={t(`listings.${areaUnit}`)}
        unitFactor={SQUARE_METRES_PER_UNIT[areaUnit]}
      />
      <DateField control={control} name="availableFrom" label={t('listings.fields.availableFrom')} />
      <SwitchField control={control} name="furnished" label={t('listings.fields.furnished')} />
      <SwitchField control={control} name="petsAllowed" label={t('listings.fields.petsAllowed')} />
    </Section>
  );
}

export function AmenitiesSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { value: amenities, onChange } = useController({ control, name: 'amenities' }).field;
  const toggleAmenity = (amenity: Amenity): void =>
    onChange(amenities.includes(amenity) ? amenities.filter((other) => other !== amenity) : [...amenities, amenity]);
  return (
    <Section title={t('listings.sections.amenities')}>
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
    </Section>
  );
}

export function BuildingSection({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const laundryOptions = LAUNDRY_OPTIONS.map((value) => ({ value, label: t(`listings.laundryOptions.${value}`) }));
  return (
    <Section title={t('listings.sections.building')}>
      <NumberField control={control} name="building.yearBuilt" label={t('listings.fields.yearBuilt')} isOptional />
      <NumberField control={control} name="building.floors" label={t('listings.fields.floors')} isOptional />
      <SwitchField control={control} name="building.lift" label={t('listings.fields.lift')} />
      <ChoiceField
        control={control}
        name="building.laundry"
        label={t('listings.fields.laundry')}
        options={laundryOptions}
      />
    </Section>
  );
}
