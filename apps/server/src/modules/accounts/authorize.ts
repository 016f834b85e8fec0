import { implement } from '@orpc/server';
import { contract } from '@rental/contract';
import type { Role } from '@rental/domain/accounts';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { Authentication, RequestContext } from '../../infrastructure/context.ts';
import { authenticateToken } from './sessions.ts';

async function authorizeRequest(context: RequestContext, allowedRoles: Role[]): Promise<Authentication> {
  if (!context.accessToken) {
    throw new ApiError('UNAUTHORIZED', 'The Authorization header must hold a bearer token');
  }
  const authentication = await authenticateToken(context, context.accessToken);
  const { role } = authentication.user;
  if (!allowedRoles.includes(role)) {
    throw new ApiError('FORBIDDEN', `role must be ${allowedRoles.join(' or ')}, received ${role}`);
  }
  return authentication;
}

// A router implements each route on the builder that names who may call it.
export const publicApi = implement(contract).$context<RequestContext>();

export const userApi = publicApi.use(async ({ context, next }) =>
  next({ context: await authorizeRequest(context, ['renter', 'professional', 'verifier']) }),
);

export const partyApi = publicApi.use(async ({ context, next }) =>
  next({ context: await authorizeRequest(context, ['renter', 'professional']) }),
);

export const renterApi = publicApi.use(async ({ context, next }) =>
  next({ context: await authorizeRequest(context, ['renter']) }),
);

export const professionalApi = publicApi.use(async ({ context, next }) =>
  next({ context: await authorizeRequest(context, ['professional']) }),
);

export const verifierApi = publicApi.use(async ({ context, next }) =>
  next({ context: await authorizeRequest(context, ['verifier']) }),
);
