import type { ReactNode } from 'react';

export function RecentConversationsSection(): ReactNode {
  return null;
}
