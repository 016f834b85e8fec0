import type { Amenity, Listing } from '@rental/domain/listings';
import { getCalendarDate } from '@rental/domain/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Icon, type IconName } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CostsCard } from './costs-card';

// Gives two columns on most phones, and one on the narrowest.
const MIN_AMENITY_WIDTH = 156;

const amenityIcons: Record<Amenity, IconName> = {
  balcony: 'sunny-outline',
  garden: 'leaf-outline',
  parking: 'car-outline',
  bike_storage: 'bicycle-outline',
  dishwasher: 'restaurant-outline',
  air_conditioning: 'snow-outline',
  heating: 'flame-outline',
  internet: 'wifi-outline',
  storage: 'cube-outline',
  gym: 'barbell-outline',
  concierge: 'person-outline',
  step_free: 'accessibility-outline',
};

export function ListingFacts({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = getCalendarDate(useServices().clock.now(), listing.city.timeZone);
  const formatBoolean = (value: boolean): string => t(value ? 'common.yes' : 'common.no');
  const { availableFrom, building } = listing;
  return (
    <>
      <Section title={t('listings.sections.about')}>
        {listing.description !== '' && <Text>{listing.description}</Text>}
        <Card>
          <DetailRow
            label={t('listings.fields.availableFrom')}
            value={availableFrom <= today ? t('listings.detail.availableNow') : formatDate(availableFrom)}
          />
          <DetailRow label={t('listings.fields.furnished')} value={formatBoolean(listing.furnished)} />
          <DetailRow label={t('listings.fields.petsAllowed')} value={formatBoolean(listing.petsAllowed)} />
        </Card>
      </Section>
      <Section title={t('listings.sections.costs')}>
        <CostsCard costs={listing} />
      </Section>
      {listing.amenities.length > 0 && (
        <Section title={t('listings.sections.amenities')}>
          <Row shouldWrap>
            {listing.amenities.map((amenity) => (
              <Row key={amenity} gap="sm" style={{ flexBasis: MIN_AMENITY_WIDTH, flexGrow: 1 }}>
                <Icon name={amenityIcons[amenity]} color="accent" />
                <Text>{t(`listings.amenities.${amenity}`)}</Text>
              </Row>
            ))}
          </Row>
        </Section>
      )}
      <Section title={t('listings.sections.building')}>
        <Card>
          {building.yearBuilt !== null && (
            <DetailRow label={t('listings.fields.yearBuilt')} value={String(building.yearBuilt)} />
          )}
          {building.floors !== null && (
            <DetailRow label={t('listings.fields.floors')} value={String(building.floors)} />
          )}
          <DetailRow label={t('listings.fields.lift')} value={formatBoolean(building.lift)} />
          <DetailRow label={t('listings.fields.laundry')} value={t(`listings.laundryOptions.${building.laundry}`)} />
        </Card>
      </Section>
    </>
  );
}
