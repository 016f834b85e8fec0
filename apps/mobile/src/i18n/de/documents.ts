import type * as english from '../en/documents';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  name: 'Name',
  category: 'Kategorie',
  categories: { id: 'Ausweis', income: 'Einkommen', reference: 'Referenz', lease: 'Vertrag', other: 'Sonstiges' },
  defaultName: 'Foto',
  summary_one: '{{category}} · {{date}}',
  summary_other: '{{category}} · {{count}} Seiten · {{date}}',
  edit: 'Dokument bearbeiten',
  share: 'Kopie teilen',
  preparingCopy: 'Kopie wird erstellt …',
  deletion: { title: 'Dokument löschen?', message: 'Das lässt sich nicht rückgängig machen.', confirmLabel: 'Löschen' },
  sources: {
    camera: 'Foto aufnehmen',
    library: 'Aus Fotos auswählen',
    files: 'Datei auswählen',
    recovered: 'Foto von vor dem Neustart verwenden',
  },
  permissionDenied:
    'Die App darf nicht auf Kamera oder Fotos zugreifen. Erlauben Sie es in den Einstellungen Ihres Handys oder wählen Sie eine Datei.',
  upload: {
    progress: '{{name}} wird hochgeladen',
    cancel: 'Hochladen von {{name}} abbrechen',
    password: 'PDF-Passwort',
    passwordHint: 'Es wird einmal verwendet und nicht gespeichert.',
    openPdf: 'PDF öffnen',
  },
  picker: {
    categoryHint: 'Ihre Auswahl wird unter {{category}} abgelegt.',
    fromVault: 'Aus Ihrem Tresor',
  },
  vault: {
    title: 'Tresor',
    add: 'Dokument hinzufügen',
    all: 'Alle',
    filter: 'Nach Kategorie filtern',
    formats: 'PDF, JPEG, PNG oder HEIC, je bis 15 MB.',
    emptyTitle: 'Noch keine Dokumente',
    emptyMessages: {
      all: 'Einmal hinzufügen, immer wieder verwenden. Niemand sieht ein Dokument, bevor Sie es teilen.',
      id: 'Fügen Sie Reisepass, Personalausweis oder Aufenthaltstitel hinzu.',
      income: 'Fügen Sie Gehaltsabrechnungen, einen Kontoauszug, einen Förderbescheid oder eine Bürgschaft hinzu.',
      reference: 'Fügen Sie ein Schreiben von einem Vermieter oder Arbeitgeber hinzu.',
      lease: 'Bewahren Sie hier aktuelle und frühere Mietverträge auf.',
      other: 'Fügen Sie alles Weitere hinzu, etwa eine Bonitätsauskunft oder eine Versicherungspolice.',
    },
  },
  lock: {
    title: 'Ihr Tresor ist gesperrt',
    message: 'Nach dem Entsperren bleibt er 5 Minuten offen.',
    prompt: 'Tresor entsperren',
    unlock: 'Entsperren',
    password: 'App-Passwort',
    wrongPassword: 'Das Passwort stimmt nicht.',
    noPassword:
      'Auf diesem Handy ist weder Gesicht noch Fingerabdruck eingerichtet. Ihr Tresor braucht daher ein Passwort.',
    forgotPassword: 'Passwort vergessen?',
    setPassword: 'Passwort festlegen',
  },
  viewer: {
    position: 'Seite {{position}} von {{pageCount}}',
    previous: 'Vorherige Seite',
    next: 'Nächste Seite',
    sharedNotice: 'Diese Kopie trägt Ihren Namen. Wer sie geteilt hat, sieht, dass Sie sie geöffnet haben.',
  },
  access: {
    title: 'Wer Zugriff hat',
    shared: 'Geteilt',
    onlyYou: 'Nur Sie',
    count_one: 'Mit {{count}} Empfänger geteilt',
    count_other: 'Mit {{count}} Empfängern geteilt',
    verifiers: 'Prüfteam',
    reasons: {
      application: 'Für Ihre Bewerbung auf {{listingTitle}}, seit {{date}}',
      verification: 'Zur Prüfung von Identität und Lizenz, seit {{date}}',
    },
    notOpened: 'Noch nicht geöffnet',
    opened: 'Geöffnet: {{time}}',
    openedEarlier_one: 'Davor {{count}} weiteres Mal geöffnet',
    openedEarlier_other: 'Davor {{count}} weitere Male geöffnet',
    explanations: {
      none: 'Niemand sonst kann dieses Dokument öffnen.',
      application:
        'Empfänger sehen Seiten mit dem eigenen Namen darauf, nie Ihr Original. Der Zugriff endet, wenn die Bewerbung zurückgezogen oder abgelehnt wird.',
      verification: 'Das Prüfteam sieht Seiten mit Wasserzeichen, solange Ihre Verifizierung offen oder bestätigt ist.',
    },
    copies: 'Eine Kopie, die Sie als Nachricht oder Beleg gesendet haben, bleibt beim Empfänger.',
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  DOCUMENT_IN_USE:
    'Dieses Dokument lässt sich nicht löschen, solange es zu einer Bewerbung, einem Vertrag, einem Protokoll oder Ihrer Verifizierung gehört. Das Zurückziehen einer Bewerbung gibt ihre Dokumente frei.',
  FILE_DAMAGED: 'Diese Datei ist beschädigt oder unvollständig und lässt sich nicht öffnen.',
  FILE_NOT_ALLOWED: 'Dateityp oder Größe nicht erlaubt',
  IMAGE_TOO_LARGE: 'Dieses Bild hat mehr als 110 Megapixel.',
  PDF_PASSWORD_INVALID: 'Dieses Passwort öffnet das PDF nicht.',
  PDF_PASSWORD_REQUIRED: 'Dieses PDF braucht ein Passwort.',
  PDF_TOO_LONG: 'Dieses PDF hat mehr als 500 Seiten.',
  STORAGE_FULL: 'Ihr Tresor hat die Grenze von 2 GB erreicht. Löschen Sie ein Dokument, um Platz zu schaffen.',
  UPLOAD_ALREADY_RECEIVED: 'Diese Datei wurde bereits hochgeladen.',
  UPLOAD_LIMIT_REACHED: 'Sie haben 50 nicht abgeschlossene Uploads. Versuchen Sie es morgen erneut.',
  URL_EXPIRED: 'Das hat zu lange gedauert. Versuchen Sie es erneut.',
};
