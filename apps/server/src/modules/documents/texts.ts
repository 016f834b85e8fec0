import type { Language } from '@rental/domain/accounts';

export const documentTexts: Record<Language, { verificationWatermark: string }> = {
  en: { verificationWatermark: 'For verification only' },
  de: { verificationWatermark: 'Nur zur Verifizierung' },
  es: { verificationWatermark: 'Solo para verificación' },
};
