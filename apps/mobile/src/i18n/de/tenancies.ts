import type * as english from '../en/tenancies';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  title: 'Ihr Mietverhältnis',
  menuTitle: { renter: 'Ihr Zuhause', owner: 'Mietverhältnis' },
  listing: 'Über diese Wohnung',
  prompts: {
    renewal: 'Eine Verlängerung wartet auf Ihre Unterschrift.',
    sign: 'Lesen und unterschreiben',
    report: 'Ein Übergabeprotokoll wartet auf Sie.',
    confirm: 'Lesen und bestätigen',
  },
  end: {
    movingOut: 'Auszug am {{date}}. Die Miete wird bis zu diesem Tag berechnet.',
    ended: 'Dieses Mietverhältnis endete am {{date}}. Vertrag, Zahlungen und Kaution bleiben hier einsehbar.',
    closed:
      'Die andere Seite hat ihr Konto gelöscht. Das Mietverhältnis ist daher in der App beendet. Der Vertrag selbst bleibt unberührt.',
  },
  balance: {
    arrears: 'Insgesamt überfällig',
    since: 'Seit {{date}}',
    next: 'Nächste Zahlung am {{date}}',
    credit: 'Guthaben',
    creditCaption: '{{ownerName}} schuldet {{renterName}} diesen Betrag.',
    settled: 'Nichts mehr zu zahlen',
    progress_one: '{{paidCount}} von {{count}} Zahlung erhalten',
    progress_other: '{{paidCount}} von {{count}} Zahlungen erhalten',
  },
  payments: {
    title: 'Zahlungen',
    all: 'Alle Zahlungen und Kontoauszug',
    rent: 'Miete, {{start}} – {{end}}',
    dueOn: 'Fällig am {{date}}',
    partlyPaid: 'Fällig am {{date}}\n{{paid}} von {{total}} bezahlt',
    status: { due: 'Offen', paid: 'Bezahlt', overdue: 'Überfällig', cancelled: 'Storniert' },
    markReceived: 'Als erhalten markieren',
    markReceivedLabel: 'Als erhalten markieren: {{title}}, fällig am {{date}}',
  },
  payment: {
    title: 'Zahlung',
    received: 'Erhalten',
    creditIn: 'Durch Guthaben gedeckt',
    creditOut: 'Anderweitig verrechnet',
    remaining: 'Noch zu zahlen',
  },
  ledger: { view: 'Anzeigen', views: { schedule: 'Zahlungsplan', history: 'Verlauf' } },
  entries: {
    kinds: {
      received: 'Zahlung erhalten',
      refund: 'Erstattung',
      deposit: 'Von der Kaution einbehalten',
      reversal: 'Storno',
    },
    reverseLabel: 'Stornieren: {{amount}} vom {{date}}',
    reversed: 'Storniert',
    reversal: {
      title: '{{amount}} stornieren?',
      message: 'Der Betrag zählt dann nicht mehr. Sie und die Mietpartei sehen ihn weiterhin im Verlauf.',
      confirmLabel: 'Stornieren',
    },
    empty: { title: 'Noch nichts erfasst', message: 'Hier erscheint jeder Betrag, den der Vermieter erfasst.' },
  },
  entryForm: {
    received: {
      title: 'Zahlung erfassen',
      amount: 'Erhaltener Betrag',
      hint: 'Ein Teilbetrag ist möglich. Ein Überschuss wird mit anderen Zahlungen verrechnet.',
      date: 'Erhalten am',
      submit: 'Zahlung speichern',
    },
    refund: {
      title: 'Erstattung erfassen',
      amount: 'Erstatteter Betrag',
      hint: 'Ein Teilbetrag ist möglich.',
      date: 'Erstattet am',
      submit: 'Erstattung speichern',
    },
    refundDescription: 'Guthaben, das Sie an {{renterName}} zurückgezahlt haben',
    note: 'Notiz für die Mietpartei',
  },
  charge: {
    title: 'Forderung hinzufügen',
    note: 'Wofür',
    amount: 'Betrag',
    dueDate: 'Fällig am',
    submit: 'Forderung speichern',
    cancellation: {
      title: 'Forderung stornieren?',
      message: 'Sie bleibt als storniert in der Liste. Bereits Gezahltes wird zu Guthaben.',
      confirmLabel: 'Forderung stornieren',
    },
  },
  receipts: {
    title: 'Belege',
    attach: 'Beleg anhängen',
    attached: 'Beleg angehängt',
    sentOn: 'Gesendet am {{date}}',
    deleted: 'Gesendet am {{date}}. Sie haben Ihre Kopie gelöscht.',
    explanation: 'Ein Beleg dient als Nachweis. Eine Zahlung zählt, sobald der Vermieter sie erfasst.',
  },
  statement: { pdf: 'Kontoauszug', csv: 'CSV', fileName: 'Mietkontoauszug {{date}}' },
  deposit: {
    title: 'Kaution',
    stages: { due: 'Kaution offen', held: 'Kaution hinterlegt', returned: 'Kaution zurückgezahlt' },
    responses: { pending: 'Abzüge vorgeschlagen', accepted: 'Abzüge akzeptiert', disputed: 'Abzügen widersprochen' },
    stillUnpaid: '{{amount}} an Miete und Forderungen sind offen und in den Abzügen nicht enthalten.',
    steps: {
      agreed: 'Im Vertrag vereinbart',
      received: 'Bei {{ownerName}} eingegangen',
      receivedOn: '{{amount}} bis {{date}}',
      notYet: 'Noch nicht erfasst',
      returned: 'An {{renterName}} zurückgezahlt',
      afterMoveOut: 'Nach dem Auszug, gegebenenfalls mit Abzügen',
    },
    record: {
      title: 'Kaution erfassen',
      correct: 'Betrag korrigieren',
      amount: 'Insgesamt erhalten',
      hint: 'Geben Sie bei Raten die bisherige Summe ein.',
      date: 'Erhalten am',
    },
    return: {
      title: 'Rückzahlung erfassen',
      caption: 'Erfassen Sie sie, sobald Sie gezahlt haben. Danach lässt sich die Kaution nicht mehr ändern.',
      unaccepted: 'Die Mietpartei hat die Abzüge nicht akzeptiert.',
      date: 'Zurückgezahlt am',
      submit: 'Rückzahlung speichern',
    },
  },
  deductions: {
    title: 'Abzüge',
    start: 'Abzüge erfassen',
    change: 'Abzüge ändern',
    explanation:
      'Listen Sie auf, was Sie von der Kaution einbehalten. {{renterName}} kann das akzeptieren oder widersprechen.',
    arrears: 'Offene Mieten und Forderungen',
    arrearsHint: '{{amount}} sind offen. Einbehaltenes gilt als bezahlt, sobald Sie die Rückzahlung erfassen.',
    item: { label: 'Wofür', amount: 'Betrag', add: 'Abzug hinzufügen' },
    remainder: 'Zurück an die Mietpartei',
    submit: 'An die Mietpartei senden',
    acceptance: {
      title: 'Abzüge von {{amount}} akzeptieren?',
      message: 'Danach können Sie in der App nicht mehr widersprechen.',
      confirmLabel: 'Akzeptieren',
    },
  },
  dispute: {
    open: 'Widerspruch',
    title: 'Abzügen widersprechen',
    edit: 'Grund ändern',
    reason: 'Womit sind Sie nicht einverstanden?',
    submit: 'Widerspruch senden',
    quote: '{{renterName}}: „{{reason}}“',
  },
  moveOut: {
    date: 'Letzter Tag',
    correct: 'Auszugsdatum ändern',
    review: 'Prüfen',
    lastRent: 'Die letzte Miete beträgt {{amount}}, für {{start}} – {{end}}.',
    record: {
      title: 'Auszug erfassen',
      explanation:
        'Spätere Mieten werden storniert, ebenso eine noch nicht von beiden unterschriebene Verlängerung. Sie können das Datum später ändern.',
      submit: 'Datum festlegen',
    },
    request: {
      title: 'Auszug anfragen',
      explanation:
        'Nichts ändert sich, bis Ihr Vermieter bestätigt. Vertrag oder örtliches Recht können zusätzlich eine schriftliche Kündigung verlangen.',
      submit: 'Anfrage senden',
    },
    requestedLabel: 'Auszug angefragt',
    requested: {
      owner: '{{renterName}} möchte am {{date}} ausziehen.',
      renter: 'Sie haben den Auszug zum {{date}} angefragt. Die Antwort von {{ownerName}} steht aus.',
    },
    closing: {
      owner: {
        title: 'Anfrage ablehnen?',
        message: 'Das Mietverhältnis läuft unverändert weiter.',
        confirmLabel: 'Ablehnen',
      },
      renter: {
        title: 'Anfrage zurückziehen?',
        message: 'Ihr Mietverhältnis läuft unverändert weiter.',
        confirmLabel: 'Anfrage zurückziehen',
      },
    },
    cancellation: {
      title: 'Auszug absagen?',
      message: 'Mietverhältnis und Miete laufen wie im Vertrag weiter.',
      confirmLabel: 'Auszug absagen',
    },
  },
  relist: 'Erneut inserieren',
  rent: {
    title: 'Miete',
    currency: 'Währung',
    month: 'Monat',
    collected: 'Erhalten für {{month}}',
    expected: 'von erwarteten {{amount}}',
    bar: '{{month}}: {{collected}} von {{expected}} erhalten',
  },
  arrears: {
    title: 'Rückstände',
    all: 'Alle Rückstände',
    age_one: 'Seit {{count}} Tag',
    age_other: 'Seit {{count}} Tagen',
    empty: 'Niemand ist im Rückstand',
  },
  home: {
    others: 'Weitere Wohnungen',
    emptyTitle: 'Platz für Ihr nächstes Zuhause',
    emptyMessage: 'Nach der Unterschrift finden Sie hier Miete, Vertrag und Vermieter.',
  },
  list: {
    movingOut: 'Auszug am {{date}}',
    search: 'Name oder Adresse suchen',
    statusFilter: 'Status',
    status: { active: 'Aktiv', ended: 'Beendet' },
    balance: { due: 'Fällig am {{date}}', overdue: 'Überfällig: {{date}}', paid: 'Alles bezahlt', credit: 'Guthaben' },
    emptyTitle: 'Keine aktiven Mietverhältnisse',
    emptyMessage: 'Ein Mietverhältnis entsteht, sobald beide Seiten einen Vertrag unterschrieben haben.',
    emptyAction: 'Inserate ansehen',
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  DATE_IN_FUTURE: 'Dieses Datum liegt in der Zukunft. Wählen Sie heute oder einen früheren Tag.',
  DEDUCTIONS_CHANGED: 'Die Abzüge wurden gerade geändert. Sehen Sie sie sich vor Ihrer Antwort erneut an.',
  DEDUCTIONS_EXCEED_DEPOSIT: 'Die Abzüge übersteigen die hinterlegte Kaution. Fügen Sie den Rest als Forderung hinzu.',
  DEDUCTION_EXCEEDS_BALANCE:
    'Der Abzug für offene Mieten und Forderungen übersteigt den offenen Betrag. Verringern Sie ihn zuerst.',
  DEPOSIT_EXCEEDED: 'Das ist mehr als die Kaution im Vertrag.',
  MOVE_OUT_DATE_INVALID:
    'Wählen Sie ein Datum innerhalb der Mietzeit. Bei unbefristeten Verträgen darf es bis zu 12 Monate in der Zukunft liegen.',
  RECEIPT_LIMIT_REACHED: 'Eine Zahlung kann bis zu 10 Belege haben.',
  REFUND_EXCEEDS_CREDIT: 'Das ist mehr als das Guthaben der Mietpartei.',
  TENANCY_NOT_RENEWABLE:
    'Dieser Vertrag lässt sich nicht verlängern, weil das Mietverhältnis endet oder einen neueren Vertrag hat.',
  RENEWAL_START_INVALID:
    'Eine Verlängerung beginnt nach dem Beginn des aktuellen Vertrags und spätestens am Tag nach seinem Ende.',
};
