import type * as english from '../en/invitations';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  optIn: 'Einladungen erlauben',
  optInHint:
    'Verifizierte Vermieter mit passender Wohnung sehen Einzugsdatum, Haushaltsgröße, Haustiere und ob Ihre Unterlagen bereit sind. Ihr Name bleibt verborgen, bis Sie antworten oder sich bewerben.',
  received: 'Zur Bewerbung eingeladen',
  dismiss: '{{title}} verwerfen',
  renters: {
    title: 'Passende Suchende',
    hint: 'Diese Personen suchen eine solche Wohnung. Wer sie sind, erfahren Sie mit ihrer Antwort oder Bewerbung.',
    moveIn: 'Einzug am {{date}}',
    ready: 'Unterlagen bereit',
    invite: 'Einladen',
    invited: 'Eingeladen',
    emptyTitle: 'Noch keine passenden Suchenden',
    emptyMessage: 'Hier erscheint, wer Einladungen erlaubt hat und eine Wohnung wie diese sucht.',
  },
};
