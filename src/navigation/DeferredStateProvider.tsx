import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { RenderedStateContext, useAppStore } from '@/hooks/useAppStore';
import { duration } from '@/theme/tokens';

/**
 * Delays the state that its screen renders while that screen is not focused, so that a save paints
 * the focused screen first. The state is current after one transition, or on focus.
 */
export function DeferredStateProvider({ children }: PropsWithChildren) {
  const store = useAppStore();
  const navigation = useNavigation();
  const [deferredStore] = useState(() => createStore(store.getState));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const copyState = () => deferredStore.setState(store.getState(), true);
    const unsubscribeFromFocus = navigation.addListener('focus', copyState);
    const unsubscribeFromStore = store.subscribe(() => {
      clearTimeout(timeout);
      if (navigation.isFocused()) copyState();
      else timeout = setTimeout(copyState, duration.standard);
    });
    // The state can change between the first render and this effect.
    copyState();
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromStore();
      clearTimeout(timeout);
    };
  }, [store, deferredStore, navigation]);

  return <RenderedStateContext value={deferredStore}>{children}</RenderedStateContext>;
}
