import { getAreaUnit, SQUARE_METRES_PER_UNIT } from '@rental/domain/listings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { joinFacts } from '../../ui/join-facts';

interface ListingFormatters {
  /** For example "2 beds · 1 bath · 68 m²". `country` decides the unit of the size. */
  formatRooms(listing: { beds: number; baths: number; sizeM2: number | null }, country: string): string;
}

export function useListingFormat(): ListingFormatters {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return {
    formatRooms({ beds, baths, sizeM2 }, country) {
      const unit = getAreaUnit(country);
      const facts: string[] = [beds === 0 ? t('listings.studio') : t('listings.bedCount', { count: beds })];
      if (baths > 0) {
        facts.push(t('listings.bathCount', { count: baths }));
      }
      if (sizeM2 !== null) {
        facts.push(`${formatNumber(Math.round(sizeM2 / SQUARE_METRES_PER_UNIT[unit]))} ${t(`listings.${unit}`)}`);
      }
      return joinFacts(facts);
    },
  };
}
