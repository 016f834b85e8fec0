import { useServices } from '../../../data/use-runtime';
import { useUser } from '../../../data/use-user';
import { useVaultLock } from './vault-lock-provider';
import { erasePasswordHash, storePasswordHash } from './vault-password';

/** Returns the function to call once the server has accepted a new password. */
export function useApplyNewPassword(): (password: string) => Promise<void> {
  const services = useServices();
  const userId = useUser().id;
  const { unlock } = useVaultLock();

  return async function applyNewPassword(password) {
    if (await services.biometrics.isEnrolled()) {
      await erasePasswordHash(services.secureStorage);
      return;
    }
    await storePasswordHash(services, userId, password);
    // The lock would only ask for the password that was just typed.
    unlock();
  };
}
