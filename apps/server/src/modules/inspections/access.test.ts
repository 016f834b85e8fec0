import { randomUUID } from 'node:crypto';
import { createImage, uploadContent } from '@rental/server/testing/factories/documents';
import { addReportPhoto, createReportScenario, pullReport } from '@rental/server/testing/factories/inspections';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { describeRouteAccess } from '@rental/server/testing/route-access';

const createRoomInput = async (parties) => (await createReportScenario(parties)).room;
const createPhotoInput = async (parties) => addReportPhoto(parties.renter, await createRoomInput(parties));

// In each scenario the professional is the author, and the renter uploads the photo.
describeRouteAccess('inspections', {
  start: {
    allowed: ['renter', 'professional'],
    createInput: async (parties) => ({
      tenancyId: (await createTenancy(parties)).tenancy.id,
      kind: 'move_in',
      roomNames: [],
    }),
  },
  saveRoom: {
    allowed: ['professional'],
    createInput: async (parties) => ({
      ...(await createRoomInput(parties)),
      roomId: randomUUID(),
      name: 'Hall',
      condition: 'good',
      notes: '',
    }),
  },
  removeRoom: { allowed: ['professional'], createInput: createRoomInput },
  saveRemark: {
    allowed: ['renter'],
    createInput: async (parties) => ({ ...(await createRoomInput(parties)), remark: 'Tap drips' }),
  },
  addPhoto: {
    allowed: ['renter'],
    createInput: async (parties) => ({
      ...(await createRoomInput(parties)),
      uploadId: await uploadContent(parties.renter, await createImage()),
    }),
  },
  removePhoto: { allowed: ['renter'], createInput: createPhotoInput },
  getPhoto: {
    allowed: ['renter', 'professional'],
    createInput: async (parties) => ({ ...(await createPhotoInput(parties)), size: 'full' }),
  },
  confirm: {
    allowed: ['renter', 'professional'],
    async createInput(parties) {
      const { reportId } = await createReportScenario(parties);
      return { reportId, revision: (await pullReport(parties.renter, reportId)).revision };
    },
  },
});
