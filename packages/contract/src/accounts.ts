import {
  Device,
  Email,
  EmailCode,
  EmailCodePurpose,
  Language,
  Password,
  PasswordChange,
  PasswordCredentials,
  Registration,
  SessionTokens,
  SignInResult,
  User,
} from '@rental/domain/accounts';
import { createTextSchema, type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

const DeviceName = createTextSchema(1, 100);
const CodeSignIn = type({ email: Email, code: EmailCode, deviceName: DeviceName, 'registration?': Registration });

export const routes = {
  requestCode: defineRoute('POST', '/email-codes')
    .input(type({ email: Email, purpose: EmailCodePurpose, language: Language }))
    .output(NoContent),
  signInWithCode: defineRoute('POST', '/sessions/code').input(CodeSignIn).output(SignInResult),
  signInWithPassword: defineRoute('POST', '/sessions/password')
    .input(PasswordCredentials.merge({ deviceName: DeviceName }))
    .output(SignInResult),
  resetPassword: defineRoute('POST', '/sessions/password-reset')
    .input(CodeSignIn.merge({ password: Password }))
    .output(SignInResult),
  refreshSession: defineRoute('POST', '/sessions/refresh')
    .input(type({ refreshToken: 'string <= 100' }))
    .output(SessionTokens),
  changePassword: defineRoute('PUT', '/password').input(PasswordChange).output(NoContent),
  setLanguage: defineRoute('PUT', '/language')
    .input(type({ language: Language }))
    .output(NoContent),
  listDevices: defineRoute('GET', '/sessions').output(Device.array()),
  signOutDevice: defineRoute('DELETE', '/sessions/{id}').input(ById).output(NoContent),
  signOut: defineRoute('POST', '/sessions/sign-out').output(NoContent),
};

export const collections = { users: User };

export const errorStatuses = {
  ACCOUNT_SUSPENDED: 403,
  CODE_INVALID: 400,
  CODE_LIMIT_REACHED: 429,
  CREDENTIALS_INVALID: 400,
  PASSWORD_LIMIT_REACHED: 429,
  PASSWORD_TOO_COMMON: 422,
  REFRESH_TOKEN_INVALID: 401,
  REGISTRATION_REQUIRED: 422,
};
