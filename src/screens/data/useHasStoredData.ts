import { hasRecords } from '@/domain/exportSummary';
import { useAppState } from '@/hooks/useAppStore';

/** Unreadable stored data counts, because it can still be exported and repaired. */
export function useHasStoredData(): boolean {
  return useAppState((state) => state.loadError !== null || hasRecords(state.data));
}
