export function useSyncSummary(): string | null {
  return null;
}
