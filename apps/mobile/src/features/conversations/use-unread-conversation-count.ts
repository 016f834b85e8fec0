import { useRecordCount } from '../../data/use-records';

export function useUnreadConversationCount(): number | undefined {
  return useRecordCount('conversations', { isUnread: true });
}
