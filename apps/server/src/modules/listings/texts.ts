import type { Language } from '@rental/domain/accounts';

export const sharePageTexts: Record<Language, { unlisted: string; openApp: string }> = {
  en: { unlisted: 'This home is no longer listed', openApp: 'Open in Rental Companion' },
  de: { unlisted: 'Diese Wohnung ist nicht mehr inseriert', openApp: 'In Rental Companion öffnen' },
  es: { unlisted: 'Esta vivienda ya no se anuncia', openApp: 'Abrir en Rental Companion' },
};
