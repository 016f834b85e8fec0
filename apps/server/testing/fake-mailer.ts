import type { Mail, Mailer } from '../src/infrastructure/mailer.ts';

export interface FakeMailer extends Mailer {
  getMailsTo(email: string): Mail[];
  getLatestCode(email: string): string;
}

export function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  const getMailsTo = (email: string): Mail[] => sentMails.filter((mail) => mail.to === email);
  return {
    async send(mail) {
      sentMails.push(mail);
    },
    getMailsTo,
    getLatestCode(email) {
      const code = getMailsTo(email)
        .flatMap((mail) => /^\d{6}$/m.exec(mail.text) ?? [])
        .at(-1);
      if (!code) {
        throw new Error(`No code was sent to ${email}`);
      }
      return code;
    },
  };
}
