export function useApplicationBadgeCount(): number | undefined {
  return undefined;
}
