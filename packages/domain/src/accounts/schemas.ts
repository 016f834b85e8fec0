import { createTextSchema, Id, Instant, normalizeDigits, type } from '../values/index.ts';

export const LANGUAGES = ['en', 'de', 'es'] as const;
export const Language = type.enumerated(...LANGUAGES);
export type Language = typeof Language.infer;

/** Returns the language of a tag such as `de-AT`, or English if it is not one of `LANGUAGES`. */
export function selectLanguage(languageTag: string): Language {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]) ?? 'en';
}

export const Role = type("'renter' | 'professional' | 'verifier'");
export type Role = typeof Role.infer;

export const Email = type.string.pipe(
  (text) => text.trim().toLowerCase(),
  type(/^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){1,8}$/)
    .describe('an email address')
    .atMostLength(254),
);

export const EmailCode = type.string.pipe(
  (text) => normalizeDigits(text).replace(/[\s-]/g, ''),
  type(/^\d{6}$/).describe('6 digits'),
);

export const EmailCodePurpose = type("'sign_in' | 'set_password' | 'delete_account'");
export type EmailCodePurpose = typeof EmailCodePurpose.infer;

export const Password = type('8 <= string <= 128');
/** A password that is being checked, not set. One that breaks the rules of `Password` is simply wrong. */
export const PasswordAttempt = type('1 <= string <= 128');

export const PasswordCredentials = type({ email: Email, password: PasswordAttempt });
export type PasswordCredentials = typeof PasswordCredentials.infer;

export const PersonName = createTextSchema(1, 120);

export const SignInMethod = type("'code' | 'password'");
export type SignInMethod = typeof SignInMethod.infer;

/** What a first sign-in needs in order to create the account. */
export const Registration = type({
  role: "'renter' | 'professional'",
  displayName: PersonName,
  language: Language,
});
export type Registration = typeof Registration.infer;

export const User = type({
  id: Id,
  role: Role,
  email: 'string',
  displayName: 'string',
  language: Language,
  hasPassword: 'boolean',
  isVerified: 'boolean',
  createdAt: Instant,
});
export type User = typeof User.infer;

export const SessionTokens = type({ accessToken: 'string', refreshToken: 'string' });
export type SessionTokens = typeof SessionTokens.infer;

export const SignInResult = type({ tokens: SessionTokens, user: User });
export type SignInResult = typeof SignInResult.infer;

export const PasswordChange = type({ code: EmailCode, password: Password });
export type PasswordChange = typeof PasswordChange.infer;

/** `id` is the id of the device's session. */
export const Device = type({ id: Id, name: 'string', lastUsedAt: Instant, isCurrent: 'boolean' });
export type Device = typeof Device.infer;
