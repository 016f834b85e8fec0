import { publicApi, userApi } from './authorize.ts';
import { changePassword } from './change-password.ts';
import { listDevices } from './list-devices.ts';
import { requestCode } from './request-code.ts';
import { resetPassword } from './reset-password.ts';
import { refreshSession } from './sessions.ts';
import { setLanguage } from './set-language.ts';
import { signInWithCode } from './sign-in-with-code.ts';
import { signInWithPassword } from './sign-in-with-password.ts';
import { signOutDevice } from './sign-out-device.ts';

export const router = {
  requestCode: publicApi.accounts.requestCode.handler(({ context, input }) => requestCode(context, input)),
  signInWithCode: publicApi.accounts.signInWithCode.handler(({ context, input }) => signInWithCode(context, input)),
  signInWithPassword: publicApi.accounts.signInWithPassword.handler(({ context, input }) =>
    signInWithPassword(context, input),
  ),
  resetPassword: publicApi.accounts.resetPassword.handler(({ context, input }) => resetPassword(context, input)),
  refreshSession: publicApi.accounts.refreshSession.handler(({ context, input }) =>
    refreshSession(context, input.refreshToken),
  ),
  signOut: userApi.accounts.signOut.handler(({ context }) => signOutDevice(context, context.session.id)),
  changePassword: userApi.accounts.changePassword.handler(({ context, input }) => changePassword(context, input)),
  setLanguage: userApi.accounts.setLanguage.handler(({ context, input }) => setLanguage(context, input.language)),
  listDevices: userApi.accounts.listDevices.handler(({ context }) => listDevices(context)),
  signOutDevice: userApi.accounts.signOutDevice.handler(({ context, input }) => signOutDevice(context, input.id)),
};
