import type * as english from '../en/verifications';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  title: 'Verifizierung',
  steps: {
    identity: {
      heading: 'Zeigen Sie, wer Sie sind',
      message: 'Hier vermietet nur, wessen Ausweis und Lizenz wir geprüft haben.',
    },
    licence: { heading: 'Ihre Lizenz', message: 'Nach der Bestätigung können Sie inserieren und Nachrichten senden.' },
  },
  privacyHint: 'Nur unser Prüfteam sieht diese Dateien.',
  resubmitHint: 'Ihre Angaben sind noch da. Ändern Sie das Nötige und reichen Sie sie erneut ein.',

  fields: {
    legalName: 'Name laut Ausweis',
    idDocFileId: 'Ausweis',
    selfieFileId: 'Selfie',
    licenceNumber: 'Lizenznummer',
    licenceRegion: 'Region der Lizenz',
    licenceFileId: 'Lizenz',
  },
  hints: {
    legalName: 'Suchende sehen diesen Namen.',
    idDocFileId: 'Reisepass oder Personalausweis, alle vier Ecken sichtbar',
    selfieFileId: 'Bei gutem Licht in die Kamera schauen',
    licenceRegion: 'Bundesland, Provinz oder Stadt der Ausstellung.',
    licenceFileId: 'Ein PDF oder ein scharfes Foto',
  },
  fileAdded: 'Hinzugefügt. Zum Ersetzen tippen.',
  submit: 'Einreichen',
  submittedOn: 'Eingereicht',
  reviewedOn: 'Geprüft',
  openListings: 'Zu Ihren Inseraten',
  status: { pending: 'Offen', approved: 'Bestätigt', rejected: 'Abgelehnt', revoked: 'Widerrufen' },
  summary: {
    pending: {
      title: 'Verifizierung läuft',
      message: 'Wir melden uns gleich nach der Prüfung. Bis dahin können Sie Inserate als Entwurf vorbereiten.',
    },
    approved: { title: 'Sie sind verifiziert', message: 'Sie können Inserate veröffentlichen und Nachrichten senden.' },
  },
  banner: {
    missing: {
      message: 'Lassen Sie Ausweis und Lizenz prüfen, um Inserate zu veröffentlichen und Nachrichten zu senden.',
      action: 'Jetzt verifizieren',
    },
    pending: {
      message: 'Wir prüfen Ausweis und Lizenz. Bis dahin können Sie Entwürfe vorbereiten.',
      action: 'Status ansehen',
    },
    rejected: { message: 'Ihre Verifizierung wurde nicht bestätigt.', action: 'Grund ansehen' },
    revoked: {
      message: 'Ihre Verifizierung wurde widerrufen. Ihre Inserate sind archiviert und Ihre Chats schreibgeschützt.',
      action: 'Grund ansehen',
    },
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  VERIFICATION_REQUIRED: 'Die Verifizierung steht noch aus. Das geht, sobald Ausweis und Lizenz bestätigt sind.',
};
