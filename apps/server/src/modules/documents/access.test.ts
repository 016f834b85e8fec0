import { randomUUID } from 'node:crypto';
import { createRenter, setPassword } from '@rental/server/testing/factories/accounts';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createDocument, createImage, uploadContent } from '@rental/server/testing/factories/documents';
import { ALL_PROFESSIONALS, ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';
import { getTestServer } from '@rental/server/testing/test-server';

const ALL_PARTIES = [...ALL_RENTERS, ...ALL_PROFESSIONALS];
const PASSWORD = 'violet harbour tram';

async function createSharedDocument(parties) {
  const { renter } = await createApplicationScenario(parties);
  return { id: renter.documentIds[0] };
}

describeRouteAccess('documents', {
  createUpload: { allowed: ALL_PARTIES, createInput: () => ({ id: randomUUID() }) },
  cancelUpload: { allowed: ALL_PARTIES, createInput: () => ({ id: randomUUID() }) },
  confirm: {
    allowed: ['renter'],
    async createInput({ renter }) {
      return { id: await uploadContent(renter, await createImage()), category: 'id', name: 'Passport' };
    },
  },
  update: { allowed: ['renter'], createInput: ({ renter }) => createDocument(renter) },
  delete: { allowed: ['renter'], createInput: ({ renter }) => createDocument(renter) },
  getFileUrls: { allowed: ['renter'], createInput: createSharedDocument },
  getPages: { allowed: ['renter'], createInput: createSharedDocument },
  openShared: { allowed: ['professional'], createInput: createSharedDocument },
  verifyVaultPassword: {
    allowed: ALL_PARTIES,
    // Every caller gets the same password, so that only the role decides.
    async createInput() {
      const { database } = getTestServer().context;
      const { id } = await setPassword(await createRenter(), PASSWORD);
      const passwordHash = database.selectFrom('user').select('passwordHash').where('id', '=', id);
      await database.updateTable('user').set({ passwordHash }).execute();
      return { password: PASSWORD };
    },
  },
});
