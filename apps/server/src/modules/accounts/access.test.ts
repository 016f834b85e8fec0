import { createEmail, requestCode, setPassword } from '@rental/server/testing/factories/accounts';
import { ALL_USERS, describeRouteAccess, EVERYONE } from '@rental/server/testing/route-access';

const password = 'canal-side oak floors';
const deviceName = 'Test phone';

describeRouteAccess('accounts', {
  requestCode: { allowed: EVERYONE, createInput: () => ({ email: createEmail(), purpose: 'sign_in', language: 'en' }) },
  signInWithCode: {
    allowed: EVERYONE,
    createInput: async ({ renter: { email } }) => ({ email, code: await requestCode(email), deviceName }),
  },
  signInWithPassword: {
    allowed: EVERYONE,
    createInput: async ({ renter }) => ({ email: (await setPassword(renter, password)).email, password, deviceName }),
  },
  resetPassword: {
    allowed: EVERYONE,
    async createInput({ renter: { email } }) {
      return { email, code: await requestCode(email, 'set_password'), password, deviceName };
    },
  },
  refreshSession: { allowed: EVERYONE, createInput: ({ renter }) => renter.tokens },
  changePassword: {
    allowed: ['renter'],
    createInput: async ({ renter }) => ({ code: await requestCode(renter.email, 'set_password'), password }),
  },
  setLanguage: { allowed: ALL_USERS, createInput: () => ({ language: 'de' }) },
  listDevices: { allowed: ALL_USERS },
  signOutDevice: {
    allowed: ['renter'],
    createInput: async ({ renter }) => (await renter.api.accounts.listDevices())[0],
  },
  // Last, because it ends the sessions that the other rules use.
  signOut: { allowed: ALL_USERS },
});
