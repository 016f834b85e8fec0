import type * as english from '../en/cities';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  country: 'Land',
  city: 'Stadt',
  currency: 'Währung',
  typeCity: 'Geben Sie den Namen einer Stadt ein, egal in welcher Sprache.',
  credit: 'Ortsnamen von GeoNames (CC BY 4.0)',
};
