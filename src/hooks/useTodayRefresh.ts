import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { toIsoDate } from '@/domain/dates';

import { useAppStore } from './useAppStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Updates `today` in the store at local midnight and when the app returns to the foreground. */
export function useTodayRefresh(): void {
  const store = useAppStore();
  const [refreshedAt, setRefreshedAt] = useState(() => new Date());

  // Timers do not run in the background, so the timeout is also restarted on foreground.
  useForegroundEffect(() => setRefreshedAt(new Date()));

  useEffect(() => {
    store.setState({ today: toIsoDate(new Date()) });
    const timeout = setTimeout(
      () => setRefreshedAt(new Date()),
      startOfTomorrow().getTime() - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [store, refreshedAt]);
}
