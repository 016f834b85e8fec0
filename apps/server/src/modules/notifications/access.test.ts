import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { pullRecords } from '@rental/server/testing/pull-records';
import { ALL_USERS, describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('notifications', {
  markRead: {
    allowed: ['professional'],
    async createInput(parties) {
      const { renter, professional, thread } = await createThreadScenario(parties);
      await sendMessage(renter, thread);
      const [{ id }] = await pullRecords(professional, 'notifications');
      return { id };
    },
  },
  markAllRead: { allowed: ALL_USERS },
  setCategory: { allowed: ALL_USERS, createInput: () => ({ category: 'messages', isEnabled: false }) },
  setPushToken: { allowed: ALL_USERS, createInput: () => ({ token: 'ExponentPushToken[abc]' }) },
});
