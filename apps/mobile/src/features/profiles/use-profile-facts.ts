import type { ProfileFacts } from '@rental/domain/profiles';
import { getCountryCurrency } from '@rental/domain/values';
import { useRecord } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { useDeviceCountry } from '../cities/use-device-country';

/** Returns the saved profile or, before the first save, what the renter has entered elsewhere. */
export function useProfileFacts(): ProfileFacts | undefined {
  const { id } = useUser();
  const user = useRecord('users', id);
  const profile = useRecord('profiles', id);
  const preference = useRecord('preferences', id);
  const deviceCountry = useDeviceCountry();

  if (profile !== null) {
    return profile;
  }
  if (!user || preference === undefined) {
    return undefined;
  }
  return {
    legalName: user.displayName,
    dob: null,
    phone: '',
    currentAddress: '',
    employer: '',
    monthlyIncome: null,
    incomeCurrency: preference?.currency ?? getCountryCurrency(deviceCountry),
    occupants: null,
    pets: preference?.pets ?? null,
    bio: '',
    references: [],
  };
}
