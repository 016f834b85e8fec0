import { requireFound } from '../../infrastructure/api-error.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { findUser } from '../accounts/queries.ts';
import { verifyCredentials } from '../accounts/verify-credentials.ts';

export async function verifyVaultPassword(context: UserContext, password: string): Promise<void> {
  const { email } = requireFound(await findUser(context.database, context.user.id), 'User', context.user.id);
  await verifyCredentials(context, email, password);
}
