import { randomUUID } from 'node:crypto';
import {
  buildIssueInput,
  createIssue,
  createThreadScenario,
  sendMessage,
} from '@rental/server/testing/factories/conversations';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('conversations', {
  sendMessage: {
    allowed: ['renter', 'professional'],
    async createInput(parties) {
      const { renter, thread } = await createThreadScenario(parties);
      await sendMessage(renter, thread);
      return { id: randomUUID(), thread, text: 'Hello', attachmentDocumentId: null };
    },
  },
  markRead: {
    allowed: ['renter', 'professional'],
    async createInput(parties) {
      const { renter, thread } = await createThreadScenario(parties);
      return { id: (await sendMessage(renter, thread)).conversationId, sequence: 1 };
    },
  },
  reportIssue: {
    allowed: ['renter'],
    createInput: async (parties) => buildIssueInput((await createTenancy(parties)).listing.id),
  },
  setIssueStatus: {
    allowed: ['renter', 'professional'],
    async createInput(parties) {
      const { renter, listing } = await createTenancy(parties);
      return { id: (await createIssue(renter, listing)).id, status: 'resolved' };
    },
  },
});
