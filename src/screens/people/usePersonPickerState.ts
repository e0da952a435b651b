import { useState } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { sendPickerResult } from '@/navigation/pickerResults';
import type { RootStackParamList } from '@/navigation/routes';

/** Sends every change of selection at once, so dismissing the sheet loses no choice. */
export function usePersonPickerState(params: RootStackParamList['PersonPickerSheet']) {
  const isMultiple = params.mode === 'members';
  const closeScreen = useCloseScreen();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(params.selectedIds);

  const changeSelection = (personIds: string[]) => {
    setSelectedIds(personIds);
    sendPickerResult(params.pickerId, personIds);
    if (isMultiple) setQuery('');
    else closeScreen();
  };

  const selectPerson = (personId: string) =>
    changeSelection(isMultiple ? [...new Set([...selectedIds, personId])] : [personId]);

  const togglePerson = (personId: string) => {
    if (isMultiple && selectedIds.includes(personId)) {
      changeSelection(selectedIds.filter((id) => id !== personId));
    } else {
      selectPerson(personId);
    }
  };

  const clearSelection = () => changeSelection([]);

  return { query, setQuery, selectedIds, selectPerson, togglePerson, clearSelection };
}
