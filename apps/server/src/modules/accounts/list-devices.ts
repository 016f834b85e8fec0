import type { Device } from '@rental/domain/accounts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';

export async function listDevices({ database, clock, user, session }: UserContext): Promise<Device[]> {
  const devices = await database
    .selectFrom('session')
    .select(['id', 'deviceName as name', 'refreshedAt as lastUsedAt'])
    .where('userId', '=', user.id)
    .where('refreshExpiresAt', '>', getInstant(clock))
    .orderBy('refreshedAt', 'desc')
    .execute();
  return devices.map((device) => ({ ...device, isCurrent: device.id === session.id }));
}
