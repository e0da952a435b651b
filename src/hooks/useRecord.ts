import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import type { AppData, CollectionName } from '@/domain/appData';
import { findRecord } from '@/domain/records';

import { useData } from './useAppStore';

type RecordOf<Name extends CollectionName> = AppData[Name][number];

export function useRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  const records = useData(collectionName);
  return useMemo(() => (id ? findRecord<RecordOf<Name>>(records, id) : undefined), [records, id]);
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
  const record = useRecord(collectionName, id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);

  const isDeleted = !record;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return record ?? lastRecord;
}
