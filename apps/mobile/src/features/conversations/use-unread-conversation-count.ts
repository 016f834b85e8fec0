export function useUnreadConversationCount(): number | undefined {
  return undefined;
}
