import { createORPCClient } from '@orpc/client';
import type { RouterContractClient } from '@orpc/contract';
import { OpenAPILink, type OpenAPILinkOptions } from '@orpc/openapi/fetch';
import { API_PREFIX, contract } from './contract.ts';

export type ApiClient = RouterContractClient<typeof contract>;

export function createApiClient(options: OpenAPILinkOptions<object>): ApiClient {
  return createORPCClient(new OpenAPILink(contract, { url: API_PREFIX, ...options }));
}
