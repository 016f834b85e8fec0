import type * as english from '../en/accounts';
import type { GermanTexts } from '../translated-texts';

export const texts: GermanTexts<typeof english.texts> = {
  welcome: {
    headline: 'Mieten mit Vertrauen',
    subline: 'Suchen, bewerben, unterschreiben. Wer hier vermietet, ist verifiziert und lizenziert.',
    welcomeBack: 'Willkommen zurück',
    sendCode: 'Code per E-Mail senden',
    usePassword: 'Passwort verwenden',
    useCode: 'E-Mail-Code verwenden',
    signIn: 'Anmelden',
    resetPassword: 'Neues Passwort nötig?',
  },
  email: 'E-Mail',
  emailInvalid: 'Geben Sie eine Adresse wie name@example.com ein',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  newPassword: 'Neues Passwort',
  newPasswordHint: 'Mindestens 8 Zeichen. Ihre anderen Geräte werden abgemeldet.',
  code: {
    title: 'Sie haben Post',
    sent: 'Wir haben einen 6-stelligen Code an {{email}} gesendet. Er gilt 10 Minuten.',
    label: 'Code',
    invalid: 'Geben Sie die 6 Ziffern aus der E-Mail ein',
    resend: 'Neuen Code senden',
    resent: 'Wir haben einen neuen Code gesendet.',
  },
  registration: {
    title: 'Was führt Sie her?',
    role: 'Kontotyp',
    renter: 'Mieten',
    renterHint: 'Ich suche eine Wohnung.',
    professional: 'Vermieten',
    professionalHint: 'Ich vermiete oder vermittle mit Lizenz.',
    name: 'Vor- und Nachname',
    submit: 'Konto erstellen',
  },
  menu: {
    settings: 'Einstellungen',
    security: 'Sicherheit und Datenschutz',
    verification: 'Verifizierung',
    notifications: 'Mitteilungen',
  },
  language: {
    title: 'Sprache',
    device: 'Wie auf dem Handy',
    hint: 'E-Mails und Mitteilungen kommen in derselben Sprache.',
  },
  changePassword: {
    title: 'Neues Passwort',
    message: 'Zur Sicherheit senden wir Ihnen zuerst einen Code per E-Mail.',
    submit: 'Passwort speichern',
  },
  devices: {
    title: 'Angemeldete Geräte',
    message: 'Melden Sie Geräte ab, die Sie nicht kennen oder nicht mehr haben.',
    current: 'Dieses Handy',
    lastUsed: 'Zuletzt genutzt: {{date}}',
    signOut: '{{name}} abmelden',
    question: {
      title: '{{name}} abmelden?',
      message: 'Ihre Daten werden dort bei der nächsten Verbindung gelöscht.',
      confirmLabel: 'Abmelden',
    },
  },
  signInUnavailable: 'Anmeldung gerade nicht möglich',
  signOut: { confirmLabel: 'Abmelden', title: 'Abmelden?', message: 'Ihre Daten werden von diesem Handy entfernt.' },
};

export const errors: GermanTexts<typeof english.errors> = {
  ACCOUNT_SUSPENDED:
    'Dieses Konto wurde gesperrt. Wenden Sie sich an den Support, wenn Sie das für einen Fehler halten.',
  CODE_INVALID: 'Der Code ist falsch oder abgelaufen. Nach 5 Fehlversuchen brauchen Sie einen neuen.',
  CODE_LIMIT_REACHED: 'Sie können 5 Codes in 15 Minuten anfordern. Versuchen Sie es etwas später erneut.',
  CREDENTIALS_INVALID: 'E-Mail und Passwort passen nicht zusammen.',
  PASSWORD_LIMIT_REACHED:
    'Das waren 10 falsche Passwörter. Warten Sie 15 Minuten oder verwenden Sie einen E-Mail-Code.',
  PASSWORD_TOO_COMMON: 'Dieses Passwort ist zu verbreitet. Wählen Sie eines, das schwerer zu erraten ist.',
  REFRESH_TOKEN_INVALID: 'Sitzung abgelaufen',
  REGISTRATION_REQUIRED: 'Wählen Sie einen Kontotyp, um die Registrierung abzuschließen.',
};
