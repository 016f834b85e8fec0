import type { City } from '@rental/domain/cities';
import { useState } from 'react';
import { useDeviceCountry } from './use-device-country';

interface CitySelectionOptions {
  initialCity: City | undefined;
  onCountryChange(country: string): void;
  onCityChange(cityId: number | null): void;
}

export interface CitySelection {
  country: string;
  city: City | undefined;
  changeCountry(country: string): void;
  changeCity(city: City): void;
}

/** The state of `CityFields`, kept apart so that it outlasts a form's steps. Another country clears the city. */
export function useCitySelection({ initialCity, onCountryChange, onCityChange }: CitySelectionOptions): CitySelection {
  const deviceCountry = useDeviceCountry();
  const [country, setCountry] = useState(initialCity?.country ?? deviceCountry);
  const [city, setCity] = useState(initialCity);

  function changeCity(nextCity: City | undefined): void {
    setCity(nextCity);
    onCityChange(nextCity?.id ?? null);
  }

  function changeCountry(nextCountry: string): void {
    if (nextCountry !== country) {
      setCountry(nextCountry);
      changeCity(undefined);
      onCountryChange(nextCountry);
    }
  }

  return { country, city, changeCountry, changeCity };
}
