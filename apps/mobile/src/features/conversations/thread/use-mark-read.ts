import { getConversationPath, type Conversation } from '@rental/domain/conversations';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsInForeground } from '../../../data/foreground';
import { useRecordCount } from '../../../data/use-records';
import { useIsOnline, useRuntime } from '../../../data/use-runtime';

/** While the thread is on screen, marks its messages up to `sequence` and its notifications as read. */
export function useMarkRead(conversation: Conversation | null, sequence: number | undefined): void {
  const { api, sync } = useRuntime();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const id = conversation?.id;
  const notificationCount = useRecordCount('notifications', { path: getConversationPath(id ?? ''), readAt: null });
  const shouldMark = isFocused && isInForeground && isOnline && Boolean(conversation?.isUnread || notificationCount);
  // Unlike `useCommand`, this also runs for a message that arrives while an earlier request is running.
  const { mutate: markRead } = useMutation({
    mutationFn: (input: { id: string; sequence: number }) => api.conversations.markRead(input),
    onSuccess: () => sync.pull(),
  });

  useEffect(() => {
    if (shouldMark && id && sequence) {
      markRead({ id, sequence });
    }
  }, [shouldMark, id, sequence, markRead]);
}
