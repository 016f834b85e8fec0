import { partyApi, renterApi } from '../accounts/authorize.ts';
import { markConversationRead } from './mark-conversation-read.ts';
import { reportIssue } from './report-issue.ts';
import { sendMessage } from './send-message.ts';
import { setIssueStatus } from './set-issue-status.ts';

export const router = {
  sendMessage: partyApi.conversations.sendMessage.handler(({ context, input }) => sendMessage(context, input)),
  markRead: partyApi.conversations.markRead.handler(({ context, input }) => markConversationRead(context, input)),
  reportIssue: renterApi.conversations.reportIssue.handler(({ context, input }) => reportIssue(context, input)),
  setIssueStatus: partyApi.conversations.setIssueStatus.handler(({ context, input }) => setIssueStatus(context, input)),
};
