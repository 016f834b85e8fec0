import { useTranslation } from 'react-i18next';

/** Returns texts such as "2 people" and "No pets". */
export function useHouseholdFacts(household: { occupants: number | null; pets: boolean } | null): string[] {
  const { t } = useTranslation();
  if (!household) {
    return [];
  }
  const { occupants, pets } = household;
  const petsText = t(pets ? 'profiles.household.pets' : 'profiles.household.noPets');
  return occupants === null ? [petsText] : [t('profiles.household.occupants', { count: occupants }), petsText];
}
