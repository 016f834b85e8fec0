import type { City } from '@rental/domain/cities';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../ui/form/field';
import { CityPicker } from './city-picker';
import { CountryPicker } from './country-picker';
import { useDeviceCountry } from './use-device-country';

interface CityFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  initialCity: City | undefined;
  onCountryChange(country: string): void;
}

/** A country picker and a city type-ahead. The form holds the city's id. */
export function CityField<Values extends FieldValues>(props: CityFieldProps<Values>): ReactNode {
  const { control, name, initialCity, onCountryChange } = props;
  const deviceCountry = useDeviceCountry();
  const { field, fieldState } = useController({ control, name });
  const [country, setCountry] = useState(initialCity?.country ?? deviceCountry);
  const [city, setCity] = useState(initialCity);

  function changeCity(nextCity: City | undefined): void {
    setCity(nextCity);
    field.onChange(nextCity?.id ?? null);
  }

  function changeCountry(nextCountry: string): void {
    if (nextCountry !== country) {
      setCountry(nextCountry);
      changeCity(undefined);
      onCountryChange(nextCountry);
    }
  }

  return (
    <>
      <CountryPicker country={country} onChange={changeCountry} />
      <CityPicker country={country} city={city} error={fieldState.error?.message} onChange={changeCity} />
    </>
  );
}
