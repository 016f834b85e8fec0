import type { Mailer } from '../src/infrastructure/mailer.ts';

/** Prints each mail's subject, which for a sign-in holds the code. */
export function createConsoleMailer(): Mailer {
  return { send: async ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`) };
}
