import type { UserContext } from '../../infrastructure/context.ts';
import { getUser } from '../accounts/queries.ts';
import { verifyCredentials } from '../accounts/verify-credentials.ts';

export async function verifyVaultPassword(context: UserContext, password: string): Promise<void> {
  const { email } = await getUser(context.database, context.user.id);
  await verifyCredentials(context, email, password);
}
