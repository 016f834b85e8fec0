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
};
