import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { createRouterClient, type RouterClient } from '@orpc/server';
import type { Registration } from '@rental/domain/accounts';
import type { DocumentCategory } from '@rental/domain/documents';
import type { AppContext } from '../../src/infrastructure/context.ts';
import { generateCode, storeEmailCode } from '../../src/modules/accounts/email-codes.ts';
import { receiveUpload } from '../../src/modules/documents/receive-upload.ts';
import { router } from '../../src/router.ts';
import { DEMO_PASSWORD } from './demo-accounts.ts';
import { renderIllustration, type Scene } from './illustrations/render-illustration.ts';
import { createRandom, type Random } from './random.ts';

export interface DemoUser {
  id: string;
  displayName: string;
  /** Calls the real routes in this process, with their validation and access checks. */
  api: RouterClient<typeof router>;
  random: Random;
  /** Each returns the id of what it created. */
  createDocument(category: DocumentCategory, name: string): Promise<string>;
  createPhoto(scene: Scene): Promise<string>;
}

export interface Identity {
  email: string;
  displayName: string;
}

function createClient(context: AppContext, accessToken?: string): RouterClient<typeof router> {
  return createRouterClient(router, { context: { ...context, accessToken, ipAddress: '127.0.0.1' } });
}

/** Without `role`, the account must exist already. */
export async function signInDemoUser(
  context: AppContext,
  { email, displayName }: Identity,
  role?: Registration['role'],
): Promise<DemoUser> {
  const code = generateCode();
  await storeEmailCode(context, { email, code, purpose: 'set_password' });
  const { user, tokens } = await createClient(context).accounts.resetPassword({
    email,
    code,
    password: DEMO_PASSWORD,
    deviceName: 'Old phone',
    registration: role && { role, displayName, language: 'en' },
  });
  const api = createClient(context, tokens.accessToken);
  const random = createRandom(email);

  async function uploadIllustration(scene: Scene): Promise<string> {
    const id = randomUUID();
    await api.documents.createUpload({ id });
    await receiveUpload(context, { id, ownerId: user.id }, Readable.from(await renderIllustration(random, scene)));
    return id;
  }

  return {
    id: user.id,
    displayName,
    api,
    random,
    async createDocument(category, name) {
      return (await api.documents.confirm({ id: await uploadIllustration('card'), category, name })).id;
    },
    async createPhoto(scene) {
      const id = await uploadIllustration(scene);
      await api.listings.confirmPhoto({ id });
      return id;
    },
  };
}
