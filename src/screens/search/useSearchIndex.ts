import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { AppData } from '@/domain/appData';
import { buildSearchIndex, type SearchEntry } from '@/domain/searchIndex';
import { useAppState } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * Returns null for the first render and builds the index after it. Changes made on a screen opened
 * from a result cause one rebuild, when Search regains focus.
 */
export function useSearchIndex(): SearchEntry[] | null {
  const { formatMoney } = useFormatters();
  const data = useAppState((state) => state.data);
  const [indexedData, setIndexedData] = useState<AppData | null>(null);

  // Not useDeferredValue: FlashList mutates its layout while rendering, so it throws after React
  // discards an interrupted render.
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIndexedData(data));
      return () => clearTimeout(timeout);
    }, [data]),
  );

  return useMemo(
    () => indexedData && buildSearchIndex(indexedData, formatMoney),
    [indexedData, formatMoney],
  );
}
