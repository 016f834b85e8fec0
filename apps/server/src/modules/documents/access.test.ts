import { randomUUID } from 'node:crypto';
import { createImage, uploadContent } from '@rental/server/testing/factories/documents';
import { ALL_PROFESSIONALS, ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('documents', {
  createUpload: { allowed: [...ALL_RENTERS, ...ALL_PROFESSIONALS], createInput: () => ({ id: randomUUID() }) },
  confirm: {
    allowed: ['renter'],
    async createInput({ renter }) {
      return { id: await uploadContent(renter, await createImage()), category: 'id', name: 'Passport' };
    },
  },
});
