import type * as english from '../en/conversations';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  list: {
    emptyTitle: 'Noch keine Nachrichten',
    emptyMessage: {
      renter:
        'Fragen Sie nach, wenn Ihnen eine Wohnung gefällt. Von der ersten Frage bis zum Auszug bleibt alles in einem Chat.',
      professional: 'Wenn jemand zu einem Inserat fragt oder sich bewirbt, beginnt hier der Chat.',
    },
    emptyAction: { renter: 'Treffer ansehen', professional: 'Inserate ansehen' },
    filter: 'Anzeigen',
    filters: { all: 'Alle', unread: 'Ungelesen', issues: 'Mängel' },
    noResults: 'Hier ist nichts zu tun',
    recent: 'Neueste Nachrichten',
    seeAll: 'Alle Nachrichten',
    ownPreview: 'Sie: {{text}}',
    unreadCount: '{{count}} ungelesen',
  },
  thread: {
    startTitle: 'Ihre Frage zu dieser Wohnung',
    startMessage: 'Halten Sie Dokumente und Absprachen in diesem Chat fest, damit beide Seiten einen Nachweis haben.',
    readOnly: {
      account_deleted: 'Die andere Person hat ihr Konto gelöscht. Sie können den Chat weiterhin lesen.',
      owner_unverified: 'Dieser Anbieter ist nicht mehr verifiziert. Der Chat ist daher schreibgeschützt.',
      self_unverified: 'Dieser Chat ist schreibgeschützt, bis Ihre Verifizierung bestätigt ist.',
    },
  },
  messageTo: 'Nachricht an {{name}}',
  composer: { label: 'Nachricht', send: 'Senden', attach: 'Foto oder Dokument anhängen' },
  attachment: {
    title: 'Anhang',
    openPhoto: 'Foto ansehen',
    openDocument: 'Dokument ansehen',
    remove: '{{name}} entfernen',
    deleted: 'Anhang aus Ihrem Tresor gelöscht',
  },
  status: { waiting: 'wartet auf Versand', refused: 'Nicht gesendet', sent: 'Gesendet', read: 'Gelesen' },
  deleteUnsent: { title: 'Nachricht löschen?', message: 'Sie wurde nicht gesendet.', confirmLabel: 'Löschen' },
  signOutWarning_one: '{{count}} Nachricht wurde nicht gesendet. Beim Abmelden wird sie gelöscht.',
  signOutWarning_other: '{{count}} Nachrichten wurden nicht gesendet. Beim Abmelden werden sie gelöscht.',
  today: 'Heute',
  yesterday: 'Gestern',
  events: {
    application_submitted: 'Bewerbung eingereicht',
    application_shortlisted: 'Bewerbung vorgemerkt',
    application_declined: 'Bewerbung abgelehnt',
    application_withdrawn: 'Bewerbung zurückgezogen',
    lease_sent: 'Vertrag angeboten',
    lease_signed_by_renter: 'Vertrag von der Mietpartei unterschrieben',
    lease_fully_signed: 'Vertrag von beiden unterschrieben',
    lease_voided: 'Vertrag storniert',
    move_out_requested: 'Auszug angefragt',
    move_out_request_closed: 'Auszugsanfrage beendet',
    move_out_recorded: 'Auszugsdatum festgelegt',
    move_out_cancelled: 'Auszug abgesagt',
    issue_resolved: 'Mangel behoben',
    issue_reopened: 'Mangel wieder offen',
  },
  issues: {
    open: 'Offene Mängel',
    seeAll: 'Alle offenen Mängel',
    status: { open: 'Offener Mangel', urgent: 'Dringend', resolved: 'Behoben' },
    resolve: 'Ist behoben',
    reopen: 'Wieder öffnen',
    report: 'Mangel melden',
    title: 'Was ist nicht in Ordnung?',
    titlePlaceholder: 'Zum Beispiel kein Warmwasser',
    description: 'Details',
    descriptionPlaceholder: 'Wo, seit wann, und wann jemand vorbeikommen kann',
    addPhotos: 'Fotos hinzufügen',
    urgent: 'Es ist dringend',
    urgentHint: 'Wenn jemand in Gefahr ist, wählen Sie zuerst den Notruf.',
    submit: 'Meldung senden',
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  MESSAGE_LIMIT_REACHED: 'Sie können 120 Nachrichten pro Minute senden. Warten Sie kurz und versuchen Sie es erneut.',
  THREAD_READ_ONLY: 'Dieser Chat ist schreibgeschützt.',
};
