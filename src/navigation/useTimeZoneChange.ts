import { useCallback, useEffect, useRef } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/services/ServicesContext';

import { isStackAtRoot, type RootNavigation } from './stackState';

// The response to a notification tap can arrive after the foreground event that the tap causes.
const CHECK_DELAY_MS = 500;

/**
 * Applies a time zone change on foreground and on return to the tabs. Doing so restarts the
 * runtime, so it waits until no other screen is open and no Undo is offered.
 */
export function useTimeZoneChange(navigation: RootNavigation): void {
  const store = useAppStore();
  const { applyTimeZoneChange } = useServices();
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleCheck = useCallback(() => {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      if (isStackAtRoot(navigation) && !store.getState().undoOffer) applyTimeZoneChange();
    }, CHECK_DELAY_MS);
  }, [applyTimeZoneChange, navigation, store]);

  useForegroundEffect(scheduleCheck);

  useEffect(() => {
    const unsubscribeFromNavigation = navigation.addListener('state', scheduleCheck);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (previousState.undoOffer && !state.undoOffer) scheduleCheck();
    });
    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromStore();
      clearTimeout(timeoutRef.current);
    };
  }, [navigation, scheduleCheck, store]);
}
