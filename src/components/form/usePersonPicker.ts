import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { isRemovedPerson } from '@/domain/people';
import { useData } from '@/hooks/useAppStore';
import { usePickerListener } from '@/navigation/pickerResults';
import type { RootStackParamList } from '@/navigation/routes';

interface Options extends Pick<RootStackParamList['PersonPickerSheet'], 'mode' | 'selectedIds'> {
  onChange: (personIds: string[]) => void;
}

/**
 * Returns the function that opens the person picker for a form field. The picker leads to People,
 * so a person who is deleted there is deselected when the form is focused again.
 */
export function usePersonPicker({ mode, selectedIds, onChange }: Options): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const people = useData('people');
  const pickerId = usePickerListener(onChange);
  // A saved record keeps a person who was removed before the form opened.
  const [initialRemovedIds] = useState(() =>
    selectedIds.filter((id) => isRemovedPerson(people, id)),
  );

  const deselectDeletedPeople = useEffectEvent(() => {
    const remainingIds = selectedIds.filter(
      (id) => !isRemovedPerson(people, id) || initialRemovedIds.includes(id),
    );
    if (remainingIds.length < selectedIds.length) onChange(remainingIds);
  });

  useEffect(() => {
    if (isFocused) deselectDeletedPeople();
  }, [isFocused]);

  return () => {
    Keyboard.dismiss();
    navigation.navigate('PersonPickerSheet', { pickerId, mode, selectedIds });
  };
}
