import type { Language } from '@rental/domain/accounts';
import type { Viewing } from '@rental/domain/viewings';

interface ViewingTexts {
  getSubject: Record<Viewing['status'], (listingTitle: string) => string>;
  calendarHint: string;
}

export const viewingTexts: Record<Language, ViewingTexts> = {
  en: {
    getSubject: { booked: (title) => `Viewing: ${title}`, cancelled: (title) => `Viewing cancelled: ${title}` },
    calendarHint: 'Open the attached file to update your calendar.',
  },
  de: {
    getSubject: {
      booked: (title) => `Besichtigung: ${title}`,
      cancelled: (title) => `Besichtigung abgesagt: ${title}`,
    },
    calendarHint: 'Öffnen Sie den Anhang, um Ihren Kalender zu aktualisieren.',
  },
  es: {
    getSubject: { booked: (title) => `Visita: ${title}`, cancelled: (title) => `Visita cancelada: ${title}` },
    calendarHint: 'Abre el archivo adjunto para actualizar tu calendario.',
  },
};
