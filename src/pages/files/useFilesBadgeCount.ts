export function useFilesBadgeCount(): number {
  return 0;
}
