import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import { Id, type } from '@rental/domain/values';

export const ById = type({ id: Id });

/** The output of a command whose result reaches the phone through sync. */
export const NoContent = type('undefined').as<void>();

export function defineRoute(method: 'GET' | 'POST' | 'PUT' | 'DELETE', path: `/${string}`): ReturnType<typeof oc.meta> {
  return oc.meta(openapi({ method, path }));
}
