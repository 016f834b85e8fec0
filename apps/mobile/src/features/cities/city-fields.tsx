import type { ReactNode } from 'react';
import { CityPicker } from './city-picker';
import { CountryPicker } from './country-picker';
import type { CitySelection } from './use-city-selection';

export function CityFields({ selection, error }: { selection: CitySelection; error: string | undefined }): ReactNode {
  const { country, city, changeCountry, changeCity } = selection;
  return (
    <>
      <CountryPicker country={country} onChange={changeCountry} />
      <CityPicker country={country} city={city} error={error} onChange={changeCity} />
    </>
  );
}
