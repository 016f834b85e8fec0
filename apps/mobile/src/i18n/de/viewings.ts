import type * as english from '../en/viewings';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  title: 'Besichtigungen',
  upcoming: 'Nächste Besichtigungen',
  noneUpcoming: 'Keine Besichtigung gebucht',
  noneUpcomingHint: 'Öffnen Sie ein Inserat und bieten Sie Termine an. Buchungen erscheinen hier.',
  openListings: 'Inserate ansehen',
  seeAll: 'Alle Besichtigungen',
  inPerson: 'Vor Ort',
  video: 'Videoanruf',
  atProperty: '{{time}} Ortszeit der Wohnung',
  yourTime: '{{time}} bei Ihnen',
  booking: {
    title: 'Besichtigung buchen',
    videoTime: '{{time}} per Video',
    hint: 'Der Vermieter sieht Ihren Namen. Sie erhalten beide eine Kalenderdatei per E-Mail.',
    submit: 'Termin buchen',
    emptyTitle: 'Zurzeit keine Termine',
    emptyMessage: 'Fragen Sie nach einem Termin, der Ihnen passt.',
    ask: 'Nachricht senden',
  },
  detail: {
    title: 'Ihre Besichtigung',
    booked: 'Gebucht',
    cancelled: 'Abgesagt',
    join: 'Videoanruf beitreten',
    move: 'Anderen Termin wählen',
    cancel: {
      title: 'Besichtigung absagen?',
      message: 'Wir informieren den Vermieter.',
      confirmLabel: 'Besichtigung absagen',
    },
  },
  slots: {
    add: 'Termin anbieten',
    submit: 'Termin hinzufügen',
    emptyTitle: 'Noch keine Termine',
    emptyMessage: 'Bieten Sie ein paar Termine an. Suchende buchen sie ohne Hin und Her.',
    booked: '{{bookedCount}} von {{capacity}} gebucht',
    date: 'Datum',
    time: 'Uhrzeit',
    timeHint: 'Ortszeit in {{city}}',
    duration: 'Dauer',
    minutes: '{{minuteCount}} Min.',
    capacity: 'Plätze',
    videoUrl: 'Videolink',
    videoUrlHint: 'Für eine Besichtigung vor Ort leer lassen. Der Link ist nach der Buchung sichtbar.',
    videoUrlInvalid: 'Geben Sie einen Link ein, der mit https:// beginnt',
    cancelLabel: '{{time}} absagen',
    cancel: {
      title: 'Termin absagen?',
      message: 'Alle, die ihn gebucht haben, werden informiert.',
      confirmLabel: 'Termin absagen',
    },
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  SLOT_NOT_IN_FUTURE: 'Wählen Sie einen Termin in der Zukunft.',
  SLOT_TIME_SKIPPED: 'Wegen der Zeitumstellung gibt es diese Uhrzeit nicht.',
  SLOT_UNAVAILABLE: 'Dieser Termin ist nicht mehr frei. Wählen Sie einen anderen.',
};
