import type { Device } from '@rental/domain/accounts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';

/** The current device comes first, and the others follow by last use. */
export async function listDevices({ database, clock, user, session }: UserContext): Promise<Device[]> {
  const devices = await database
    .selectFrom('session')
    .select(['id', 'deviceName as name', 'refreshedAt as lastUsedAt'])
    .where('userId', '=', user.id)
    .where('refreshExpiresAt', '>', getInstant(clock))
    .orderBy((expression) => expression('id', '=', session.id), 'desc')
    .orderBy('refreshedAt', 'desc')
    .execute();
  return devices.map((device) => ({ ...device, isCurrent: device.id === session.id }));
}
