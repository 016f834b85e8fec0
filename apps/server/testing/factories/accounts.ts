import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '@rental/contract';
import type { EmailCodePurpose, Registration, SessionTokens, User } from '@rental/domain/accounts';
import { getTestServer } from '../test-server.ts';

export interface TestUser extends User {
  tokens: SessionTokens;
  api: ApiClient;
}

export function createClient(accessToken?: string): ApiClient {
  const { url, fetch } = getTestServer();
  return createApiClient({ origin: url, fetch, headers: { authorization: accessToken && `Bearer ${accessToken}` } });
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function requestCode(email: string, purpose: EmailCodePurpose = 'sign_in'): Promise<string> {
  await createClient().accounts.requestCode({ email, purpose, language: 'en' });
  return getTestServer().mailer.getLatestCode(email);
}

/** Starts a new session. `registration` is needed if `email` has no account. */
export async function signIn(email: string, registration?: Registration): Promise<TestUser> {
  const input = { email, code: await requestCode(email), registration, deviceName: 'Test phone' };
  const { user, tokens } = await createClient().accounts.signInWithCode(input);
  return { ...user, tokens, api: createClient(tokens.accessToken) };
}

/** Sets the password, which ends the sessions of `user`. Returns the user with a new session. */
export async function setPassword({ email }: TestUser, password: string): Promise<TestUser> {
  const input = { email, code: await requestCode(email, 'set_password'), password, deviceName: 'Test phone' };
  const { user, tokens } = await createClient().accounts.resetPassword(input);
  return { ...user, tokens, api: createClient(tokens.accessToken) };
}

export function createRenter(displayName = 'Rita Okafor'): Promise<TestUser> {
  return signIn(createEmail(), { role: 'renter', displayName, language: 'en' });
}

export function createUnverifiedProfessional(displayName = 'Paul Weber'): Promise<TestUser> {
  return signIn(createEmail(), { role: 'professional', displayName, language: 'en' });
}

export async function createVerifier(): Promise<TestUser> {
  const email = createEmail();
  await getTestServer().createVerifier(email);
  return signIn(email);
}
