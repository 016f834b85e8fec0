import type { Language } from '@rental/domain/accounts';

export interface ImportTexts {
  composeTitle(bedCount: number, street: string): string;
  feeLabel: string;
}

export const importTexts: Record<Language, ImportTexts> = {
  en: {
    composeTitle: (bedCount, street) =>
      bedCount === 0 ? `Studio at ${street}` : `${bedCount}-bedroom home at ${street}`,
    feeLabel: 'Service charges',
  },
  de: {
    composeTitle: (bedCount, street) =>
      bedCount === 0
        ? `Studio, ${street}`
        : `Wohnung mit ${bedCount} ${bedCount === 1 ? 'Schlafzimmer' : 'Schlafzimmern'}, ${street}`,
    feeLabel: 'Nebenkosten',
  },
  es: {
    composeTitle: (bedCount, street) =>
      bedCount === 0
        ? `Estudio en ${street}`
        : `Vivienda de ${bedCount} ${bedCount === 1 ? 'dormitorio' : 'dormitorios'} en ${street}`,
    feeLabel: 'Gastos comunes',
  },
};
