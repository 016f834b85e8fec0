import type { ApiOutputs } from '@rental/contract';
import type { UserContext } from '../../infrastructure/context.ts';
import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { getPartyTenancy } from './queries.ts';

export async function getStatementUrls(
  context: UserContext,
  tenancyId: string,
): Promise<ApiOutputs['tenancies']['getStatementUrls']> {
  const tenancy = await getPartyTenancy(context.database, tenancyId, context.user.id);
  const path = `/files/statements/${context.user.id}/${tenancy.id}`;
  return { pdf: createSignedUrl(context, 'GET', `${path}/pdf`), csv: createSignedUrl(context, 'GET', `${path}/csv`) };
}
