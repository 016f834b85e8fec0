/** The thread's route in the app. It also identifies the thread's notifications. */
export function getConversationPath(conversationId: string): `/conversations/${string}` {
  return `/conversations/${conversationId}`;
}
