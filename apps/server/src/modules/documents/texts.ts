import type { Language } from '@rental/domain/accounts';

export const documentTexts: Record<Language, { verificationWatermark: string }> = {
  en: { verificationWatermark: 'For verification only' },
};
