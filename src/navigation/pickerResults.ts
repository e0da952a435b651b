import { useEffect, useId } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

type PickerListener = (selectedIds: string[]) => void;

// Route params must be serialisable, so a picker receives the id of its listener, not a callback.
const listenersByPickerId = new Map<string, PickerListener>();

/** Registers `onPick` while the component is mounted, and returns the `pickerId` route param. */
export function usePickerListener(onPick: PickerListener): string {
  const pickerId = useId();
  const handlePick = useStableCallback(onPick);

  useEffect(() => {
    listenersByPickerId.set(pickerId, handlePick);
    return () => {
      listenersByPickerId.delete(pickerId);
    };
  }, [pickerId, handlePick]);

  return pickerId;
}

export function sendPickerResult(pickerId: string, selectedIds: string[]): void {
  listenersByPickerId.get(pickerId)?.(selectedIds);
}
