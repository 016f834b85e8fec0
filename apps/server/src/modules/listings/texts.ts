import type { Language } from '@rental/domain/accounts';

export const sharePageTexts: Record<Language, { unlisted: string }> = {
  en: { unlisted: 'This home is no longer listed' },
  de: { unlisted: 'Diese Wohnung ist nicht mehr inseriert' },
  es: { unlisted: 'Esta vivienda ya no se anuncia' },
};
