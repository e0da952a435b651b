import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

const PRELOAD_INTERVAL_MS = 700;

/** Mounts the other tabs one at a time after launch, so that the first visit to each is instant. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const [, ...otherTabNames] = navigation.getState().routeNames;
    const timeouts = otherTabNames.map((tabName, index) =>
      setTimeout(() => navigation.preload(tabName), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [navigation]);
}
