import { MAX_PHOTO_COUNT_PER_PARTY, MAX_ROOM_COUNT } from '@rental/domain/inspections';
import type * as english from '../en/inspections';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  title: 'Übergabeprotokolle',
  kinds: { move_in: 'Einzugsprotokoll', move_out: 'Auszugsprotokoll' },
  roomCount_one: '{{count}} Raum',
  roomCount_other: '{{count}} Räume',
  notStarted: 'Nicht begonnen',
  defaultRooms: { hall: 'Flur', livingRoom: 'Wohnzimmer', kitchen: 'Küche', bedroom: 'Schlafzimmer', bathroom: 'Bad' },
  conditions: { good: 'Gut', worn: 'Abgenutzt', damaged: 'Beschädigt', unchecked: 'Ungeprüft' },
  start: {
    write: { title: 'Sie gehen Raum für Raum durch', subtitle: 'Notieren Sie den Zustand und machen Sie Fotos.' },
    remark: {
      title: 'Die andere Seite ergänzt Anmerkungen',
      subtitle: 'Keine Seite kann Texte oder Fotos der anderen ändern.',
    },
    confirm: {
      title: 'Sie bestätigen beide',
      subtitle: 'Dann ist das Protokoll endgültig und liegt als PDF in beiden Tresoren.',
    },
    action: 'Protokoll beginnen',
  },
  stages: {
    writing: {
      label: 'In Arbeit',
      message:
        'Prüfen Sie jeden Raum und entfernen Sie Räume, die es nicht gibt. Nach Ihrer Bestätigung prüft {{name}} das Protokoll.',
    },
    reviewing: {
      label: 'In Arbeit',
      message:
        '{{name}} schreibt dieses Protokoll und hat diese Fassung noch nicht bestätigt. Sie können Anmerkungen und Fotos ergänzen.',
    },
    to_confirm: {
      label: 'Bereit zum Bestätigen',
      message: '{{name}} hat bestätigt. Wenn Sie etwas ändern oder ergänzen, ist eine neue Bestätigung nötig.',
    },
    waiting: {
      label: 'Warten auf {{name}}',
      message: 'Sie haben bestätigt. Jetzt ist {{name}} an der Reihe. Nach jeder Änderung bestätigen Sie erneut.',
    },
    frozen: {
      label: 'Von beiden bestätigt',
      message: 'Sie haben beide bestätigt. Änderungen sind nicht mehr möglich.',
    },
    closed: {
      label: 'Nicht abgeschlossen',
      message: '{{name}} hat das Konto gelöscht. Das Protokoll lässt sich in der App daher nicht abschließen.',
    },
  },
  progress: 'Geprüfte Räume: {{checkedCount}} von {{roomCount}}',
  room: {
    action: 'Erfassen',
    actionLabel: '{{room}} erfassen',
    add: 'Raum hinzufügen',
    name: 'Raum',
    condition: 'Zustand',
    notes: 'Notizen',
    notesHint: 'Wände, Boden, Fenster, Einbauten, Zählerstände, Schlüssel.',
    atMoveInUnconfirmed: 'Beim Einzug, nicht von beiden bestätigt: {{condition}}',
    atMoveIn: 'Beim Einzug: {{condition}}',
    remove: {
      title: 'Raum entfernen?',
      message: 'Seine Notizen und Fotos werden gelöscht.',
      confirmLabel: 'Raum entfernen',
    },
  },
  remark: {
    action: 'Anmerken',
    actionLabel: 'Anmerkung: {{room}}',
    field: 'Ihre Anmerkung',
    hint: 'Schreiben Sie, was fehlt oder was Sie anders sehen.',
    from: 'Anmerkung von {{name}}',
  },
  photos: {
    action: 'Fotos',
    add: 'Fotos hinzufügen: {{room}}',
    label: '{{room}}, Foto {{position}}',
    remove: {
      title: 'Foto entfernen?',
      message: 'Es wird aus dem Protokoll gelöscht.',
      confirmLabel: 'Foto entfernen',
    },
  },
  confirm: {
    action: 'Protokoll bestätigen',
    message:
      'Sie bestätigen, dass dieses Protokoll mit Anmerkungen und Fotos den Zustand der Wohnung festhält. Sobald beide bestätigt haben, lässt es sich nicht mehr ändern.',
    submit: 'Ich bestätige',
  },
  pdf: 'Protokoll als PDF',
};

export const errors: GermanTexts<typeof english.errors> = {
  CONDITION_REPORT_CHANGED:
    'Das Protokoll wurde gerade geändert. Schließen Sie dieses Fenster und lesen Sie es vor dem Bestätigen erneut.',
  CONDITION_REPORT_CLOSED: 'Dieses Protokoll lässt sich nicht mehr ändern.',
  CONDITION_REPORT_INCOMPLETE: 'Geben Sie zuerst für jeden Raum den Zustand an.',
  ROOM_HAS_REMARKS: 'Dieser Raum enthält Anmerkungen oder Fotos der anderen Seite und lässt sich nicht entfernen.',
  TOO_MANY_REPORT_PHOTOS: `Jede Seite kann einem Protokoll bis zu ${MAX_PHOTO_COUNT_PER_PARTY} Fotos hinzufügen.`,
  TOO_MANY_ROOMS: `Ein Protokoll kann bis zu ${MAX_ROOM_COUNT} Räume haben.`,
};
