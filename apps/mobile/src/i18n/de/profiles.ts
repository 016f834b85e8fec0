import type * as english from '../en/profiles';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  complete: 'Profil vervollständigen',
  edit: 'Profil bearbeiten',
  editTitle: 'Ihr Profil',
  preview: 'Was Vermieter sehen',
  phoneInvalid: 'Geben Sie die ganze Nummer mit Ländervorwahl ein, etwa +49',
  completeness: {
    label: 'Vollständigkeit des Profils',
    value: 'Profil zu {{percentage}} % vollständig',
    ready: 'Jede Bewerbung füllt sich aus Ihrem Profil. Vermieter sehen es erst, wenn Sie sich bewerben.',
    notReady:
      'Ab {{percentage}} % können Sie sich bewerben. Sie machen die Angaben einmal, und jede Bewerbung übernimmt sie.',
  },
  sections: { personal: 'Persönliche Angaben', income: 'Arbeit und Einkommen', household: 'Ihr Haushalt' },
  fields: {
    legalName: 'Name laut Ausweis',
    dob: 'Geburtsdatum',
    phone: 'Telefon',
    currentAddress: 'Aktuelle Adresse',
    employer: 'Arbeitgeber oder Tätigkeit',
    monthlyIncome: 'Monatseinkommen',
    occupants: 'Personen',
    pets: 'Haustiere',
    bio: 'Über Sie',
  },
  hints: {
    monthlyIncome: 'Stipendien und regelmäßige Unterstützung zählen mit. Ohne Einkommen geben Sie 0 ein.',
    legalName: 'So steht er auch in Ihrem Vertrag.',
    employer: 'Auch Studium, Selbstständigkeit oder Rente zählen.',
    occupants: 'Alle, die dort wohnen werden, Sie eingeschlossen.',
    bio: 'Stellen Sie sich in bis zu {{limit}} Zeichen vor.',
  },
  household: {
    occupants_one: '{{count}} Person',
    occupants_other: '{{count}} Personen',
    pets: 'Mit Tieren',
    noPets: 'Keine Tiere',
  },
  references: {
    title: 'Referenzen',
    hint: 'Optional. Frühere Vermieter oder Arbeitgeber, die Sie empfehlen können.',
    label: 'Referenz: {{relation}}',
    name: 'Name',
    relation: 'Woher Sie sich kennen',
    contact: 'Telefon oder E-Mail',
    add: 'Referenz hinzufügen',
    remove: 'Referenz entfernen',
  },
};

export const errors: GermanTexts<typeof english.errors> = {
  BIRTH_DATE_NOT_PAST: 'Ihr Geburtsdatum muss in der Vergangenheit liegen.',
};
