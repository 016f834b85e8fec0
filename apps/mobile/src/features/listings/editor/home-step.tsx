import { getAreaUnit, SQUARE_METRES_PER_UNIT } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/card';
import { NumberField } from '../../../ui/form/number-field';
import { SwitchField } from '../../../ui/form/switch-field';
import { Column, Row } from '../../../ui/layout';
import type { ListingEditor } from './use-listing-editor';

export function HomeStep({ form: { control }, citySelection }: ListingEditor): ReactNode {
  const { t } = useTranslation();
  const areaUnit = getAreaUnit(citySelection.country);

  return (
    <Column gap="lg">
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
      <Card gap="xs">
        <SwitchField control={control} name="furnished" label={t('listings.fields.furnished')} />
        <SwitchField control={control} name="petsAllowed" label={t('listings.fields.petsAllowed')} />
      </Card>
    </Column>
  );
}
