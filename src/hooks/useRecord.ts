import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { AppData, CollectionName } from '@/domain/appData';
import { findIndexedRecord } from '@/domain/records';

import { useAppState, useAppStore } from './useAppStore';

type RecordOf<Name extends CollectionName> = AppData[Name][number];

/** Subscribes to one record, so a change to another one causes no render. */
export function useRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useAppState((state) =>
    id ? findIndexedRecord<RecordOf<Name>>(state.data[collectionName], id) : undefined,
  );
}

/**
 * Returns the record that a screen shows, and closes the screen if the record is deleted. The last
 * value stays available, because the screen still renders during its exit transition.
 */
export function useRouteRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string,
): RecordOf<Name> | undefined {
  const navigation = useNavigation();
  const store = useAppStore();
  const record = useRecord(collectionName, id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  // A subscription closes the screen in the same render as the deletion.
  useFocusEffect(
    useCallback(() => {
      const closeIfDeleted = () => {
        const records = store.getState().data[collectionName];
        const isDeleted = !findIndexedRecord<RecordOf<Name>>(records, id);
        if (isDeleted && navigation.isFocused()) navigation.goBack();
      };
      closeIfDeleted();
      return store.subscribe(closeIfDeleted);
    }, [store, collectionName, id, navigation]),
  );

  return record ?? lastRecord;
}
