import type { EmailCodePurpose, Language } from '@rental/domain/accounts';

interface AccountTexts {
  getCodeSubject(code: string): string;
  codeInstructions: Record<EmailCodePurpose, string>;
  codeWarning: string;
}

export const accountTexts: Record<Language, AccountTexts> = {
  en: {
    getCodeSubject: (code) => `${code} is your Rental Companion code`,
    codeInstructions: {
      sign_in: 'Enter this code in the app to sign in:',
      set_password: 'Enter this code in the app to set your password:',
      delete_account: 'Enter this code in the app to delete your account for good:',
    },
    codeWarning: "It works once, for 10 minutes. Never share it. If you didn't ask for it, ignore this email.",
  },
  de: {
    getCodeSubject: (code) => `${code} ist Ihr Code für Rental Companion`,
    codeInstructions: {
      sign_in: 'Geben Sie diesen Code in der App ein, um sich anzumelden:',
      set_password: 'Geben Sie diesen Code in der App ein, um Ihr Passwort festzulegen:',
      delete_account: 'Geben Sie diesen Code in der App ein, um Ihr Konto endgültig zu löschen:',
    },
    codeWarning:
      'Er gilt einmal und für 10 Minuten. Geben Sie ihn nie weiter. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.',
  },
  es: {
    getCodeSubject: (code) => `${code} es tu código de Rental Companion`,
    codeInstructions: {
      sign_in: 'Escribe este código en la app para iniciar sesión:',
      set_password: 'Escribe este código en la app para crear tu contraseña:',
      delete_account: 'Escribe este código en la app para eliminar tu cuenta para siempre:',
    },
    codeWarning: 'Sirve una sola vez, durante 10 minutos. Nunca lo compartas. Si no lo pediste, ignora este correo.',
  },
};
