import { useEffect } from 'react';

import type { AppData, CollectionName } from '@/domain/appData';
import { findRecord } from '@/domain/records';

import { useDataSnapshot } from './useAppStore';
import { useCloseScreen } from './useCloseScreen';

/**
 * Returns a sheet's record as of mount, and closes the sheet if `id` matches none. A deleted
 * record's screen can still open a sheet during its exit transition.
 */
export function useSheetRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | undefined,
) {
  const closeScreen = useCloseScreen();
  const record = findRecord<AppData[Name][number]>(useDataSnapshot()[collectionName], id);
  const isMissing = id !== undefined && !record;

  useEffect(() => {
    if (isMissing) closeScreen();
  }, [isMissing, closeScreen]);

  return record;
}
