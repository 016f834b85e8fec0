import { publicApi, userApi } from './authorize.ts';
import { requestCode } from './request-code.ts';
import { resetPassword } from './reset-password.ts';
import { deleteSession, refreshSession } from './sessions.ts';
import { signInWithCode } from './sign-in-with-code.ts';
import { signInWithPassword } from './sign-in-with-password.ts';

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
  signOut: userApi.accounts.signOut.handler(({ context }) => deleteSession(context.database, context.session.id)),
};
