import { useEffect, useId, useLayoutEffect, useRef } from 'react';

type PickerListener = (selectedIds: string[]) => void;

// Route params must be serialisable, so a picker receives the id of its listener, not a callback.
const listenersByPickerId = new Map<string, PickerListener>();

/** Registers `onPick` while the component is mounted, and returns the `pickerId` route param. */
export function usePickerListener(onPick: PickerListener): string {
  const pickerId = useId();
  // Not useEffectEvent: React 19.2 never updates an effect event in a `memo` component.
  const latestListenerRef = useRef(onPick);

  useLayoutEffect(() => {
    latestListenerRef.current = onPick;
  });

  useEffect(() => {
    listenersByPickerId.set(pickerId, (selectedIds) => latestListenerRef.current(selectedIds));
    return () => {
      listenersByPickerId.delete(pickerId);
    };
  }, [pickerId]);

  return pickerId;
}

export function sendPickerResult(pickerId: string, selectedIds: string[]): void {
  listenersByPickerId.get(pickerId)?.(selectedIds);
}
