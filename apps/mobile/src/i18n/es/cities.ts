import type * as english from '../en/cities';
import type { SpanishTexts } from '../translated-texts';

export const texts: SpanishTexts<typeof english.texts> = {
  country: 'País',
  city: 'Ciudad',
  currency: 'Moneda',
  typeCity: 'Escribe el nombre de una ciudad o un pueblo, en cualquier idioma.',
  credit: 'Nombres de lugares de GeoNames (CC BY 4.0)',
};
