import type * as english from '../en/navigation';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  tabs: {
    matches: 'Treffer',
    applications: 'Beworben',
    messages: 'Chats',
    home: 'Zuhause',
    profile: 'Profil',
    dashboard: 'Übersicht',
    listings: 'Inserate',
    tenancies: 'Vermietet',
    account: 'Konto',
    queue: 'Eingang',
    professionals: 'Anbieter',
  },
  tabWithBadge: '{{title}}, {{badgeCount}} neu',
  firstSync: {
    title: 'Dieses Handy wird eingerichtet',
    message: 'Ihre Daten werden hierher kopiert, damit sie sich auch ohne Verbindung öffnen.',
  },
  startupError: {
    title: 'Die App konnte nicht starten',
    message: 'Prüfen Sie, ob Ihr Handy freien Speicher hat.',
  },
  crash: { title: 'Etwas ist schiefgelaufen', message: 'Alles Gespeicherte ist noch da.' },
};
