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
};
