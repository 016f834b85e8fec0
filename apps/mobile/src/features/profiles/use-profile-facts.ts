import type { ProfileFacts } from '@rental/domain/profiles';
import { getCountryCurrency } from '@rental/domain/values';
import { useRecord } from '../../data/use-records';
import { useServices } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { useDeviceCountry } from '../cities/use-device-country';

/** Returns the saved profile or, before the first save, what the renter has entered elsewhere. */
export function useProfileFacts(): ProfileFacts | undefined {
  const { id } = useUser();
  const user = useRecord('users', id);
  const profile = useRecord('profiles', id);
  const preference = useRecord('preferences', id);
  const { timeZone } = useServices().locale;
  const deviceCountry = useDeviceCountry();

  if (profile !== null) {
    return profile;
  }
  if (!user || preference === undefined) {
    return undefined;
  }
  // A renter who searches from another time zone is probably moving, and still earns at home.
  const isSearchingLocally = preference?.city.timeZone === timeZone;
  return {
    legalName: user.displayName,
    dob: null,
    phone: '',
    currentAddress: '',
    employer: '',
    monthlyIncome: null,
    incomeCurrency: isSearchingLocally ? preference.currency : getCountryCurrency(deviceCountry),
    occupants: null,
    pets: preference?.pets ?? null,
    bio: '',
    references: [],
  };
}
