import type * as english from '../en/moderation';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  noResultsTitle: 'Keine Ergebnisse',
  queue: {
    filter: 'Art des Eingangs',
    submissions: 'Anträge',
    reports: 'Meldungen',
    countedLabel: '{{label}} ({{count}})',
    search: 'Eingang durchsuchen',
    emptyTitle: 'Alles erledigt',
    noSubmissions: 'Neue Anträge mit Ausweis und Lizenz erscheinen hier, die ältesten zuerst.',
    noReports: 'Meldungen erscheinen hier, die ältesten zuerst.',
  },
  professionals: {
    filter: 'Status',
    search: 'Name, Lizenz oder E-Mail',
    emptyTitle: 'Noch niemand hier',
    emptyMessage: 'Anbieter erscheinen hier, sobald Sie über ihren Antrag entschieden haben.',
  },
  submission: {
    title: 'Antrag',
    summary: '{{licenceNumber}} · {{licenceRegion}}',
    openFile: '{{name}} öffnen',
    duplicateLicence: 'Ein anderes Konto hat dieselbe Lizenznummer eingereicht.',
    history: 'Weitere Entscheidungen',
    approve: 'Bestätigen',
    next: 'Nächster Antrag',
    skip: 'Später',
    backToQueue: 'Zurück zum Eingang',
  },
  refusal: {
    reason: 'Grund',
    reasonHint: 'Der Anbieter sieht diesen Text.',
    suggestions: 'Häufige Gründe',
    reject: { action: 'Ablehnen', title: 'Antrag ablehnen?', confirm: 'Antrag ablehnen' },
    revoke: { action: 'Widerrufen', title: 'Verifizierung widerrufen?', confirm: 'Verifizierung widerrufen' },
    revokeWarning_zero: 'Die Chats des Anbieters werden schreibgeschützt.',
    revokeWarning_one:
      '{{count}} aktives Inserat wird archiviert, die Bewerbungen werden abgelehnt und die Chats schreibgeschützt.',
    revokeWarning_other:
      '{{count}} aktive Inserate werden archiviert, die Bewerbungen abgelehnt und die Chats schreibgeschützt.',
    commonReasons: {
      unreadable: {
        label: 'Unlesbar',
        value: 'Eine Datei ist nicht lesbar. Bitte senden Sie ein schärferes, vollständiges Bild.',
      },
      selfie: { label: 'Gesicht weicht ab', value: 'Ihr Selfie passt nicht zum Foto in Ihrem Ausweis.' },
      name: { label: 'Name weicht ab', value: 'Der Name auf Ihrer Lizenz passt nicht zu Ihrem Ausweis.' },
      expired: {
        label: 'Abgelaufen',
        value: 'Ihr Ausweis oder Ihre Lizenz ist abgelaufen. Bitte senden Sie ein gültiges Dokument.',
      },
    },
  },
  report: {
    title: 'Meldung',
    open: 'Inserat melden',
    subject: 'Worum geht es?',
    subjects: { listing: 'Inserat', professional: 'Anbieter' },
    reason: 'Was ist nicht in Ordnung?',
    reasons: {
      scam: 'Betrug',
      inaccurate: 'Irreführende Angaben',
      unavailable: 'Nicht wirklich verfügbar',
      discrimination: 'Diskriminierung',
      harassment: 'Belästigung',
      other: 'Etwas anderes',
    },
    details: 'Was ist passiert?',
    detailsHint: 'Nur unser Prüfteam sieht Ihre Meldung. Der Anbieter erfährt nicht, von wem sie stammt.',
    send: 'Meldung senden',
    sent: 'Danke. Das Prüfteam geht Ihrer Meldung nach.',
    summary: '{{professionalName}} · {{listingTitle}}',
    origin: {
      listing: '{{reporterName}} hat das Inserat am {{date}} gemeldet.',
      professional: '{{reporterName}} hat den Anbieter am {{date}} gemeldet.',
    },
    status: { open: 'Offen', dismissed: 'Verworfen', upheld: 'Berechtigt' },
    listing: 'Inserat',
    verified: 'Verifizierter Anbieter',
    unverified: 'Nicht mehr verifiziert',
    dismiss: 'Verwerfen',
    reviewProfessional: 'Anbieter prüfen',
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  ALREADY_REPORTED: 'Sie haben das bereits gemeldet. Das Prüfteam geht dem nach.',
};
