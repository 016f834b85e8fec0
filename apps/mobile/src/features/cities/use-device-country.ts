import { COUNTRY_CODES } from '@rental/domain/values';
import { useServices } from '../../data/use-runtime';

const DEFAULT_COUNTRY = 'US';

export function useDeviceCountry(): string {
  const { regionCode } = useServices().locale;
  return COUNTRY_CODES.find((country) => country === regionCode) ?? DEFAULT_COUNTRY;
}
