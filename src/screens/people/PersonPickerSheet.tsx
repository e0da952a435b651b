import { useRef } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FieldError } from '@/components/form/FieldError';
import { IconTile } from '@/components/IconTile';
import { contentStyles } from '@/components/layout/contentStyles';
import { Sheet } from '@/components/layout/Sheet';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { RecordList } from '@/components/list/RecordList';
import { SearchField } from '@/components/SearchField';
import { OWNER_ID } from '@/domain/schemas/person';
import { matchesQuery } from '@/domain/textFolding';
import { isSameName } from '@/domain/uniqueNames';
import { useActions } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useTranslation } from '@/hooks/useTranslation';
import type { ScreenProps } from '@/navigation/routes';

import { AddPersonRow } from './AddPersonRow';
import { usePersonNameSchema } from './usePersonNameSchema';
import { usePersonPickerState } from './usePersonPickerState';
import { useSortedPeople } from './useSortedPeople';

export function PersonPickerSheet({ route, navigation }: ScreenProps<'PersonPickerSheet'>) {
  const { mode, title } = route.params;
  const isMultiple = mode === 'members';
  const { t } = useTranslation();
  const { addPerson } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const closeScreen = useCloseScreen();
  const { query, setQuery, selectedIds, selectPerson, togglePerson, clearSelection } =
    usePersonPickerState(route.params);
  const people = useSortedPeople();
  const nameSchema = usePersonNameSchema();
  const inputRef = useRef<TextInput>(null);

  const options = isMultiple ? [{ id: OWNER_ID, name: t('common.you') }, ...people] : people;
  const typedName = query.trim();
  const matches = options.filter((option) => matchesQuery(option.name, typedName));
  const exactMatch = matches.find((option) => isSameName(option.name, typedName));
  const isNewName = typedName !== '' && !exactMatch;
  const nameIssue = isNewName ? nameSchema.safeParse(typedName).error?.issues[0] : undefined;
  const unselectedMatch = matches.find((option) => !selectedIds.includes(option.id));
  const bestMatch = isNewName && matches.length === 1 ? unselectedMatch : exactMatch;
  // A query with several partial matches can be an unfinished name, so Return does not add it.
  const isSubmittable = bestMatch !== undefined || (isNewName && matches.length === 0);

  const addTypedPerson = () => runSaveAction(() => selectPerson(addPerson(typedName)));

  const submitQuery = () => {
    if (bestMatch) selectPerson(bestMatch.id);
    else if (isSubmittable && !nameIssue) addTypedPerson();
  };

  const finishSelection = () => {
    if (bestMatch) {
      selectPerson(bestMatch.id);
    } else if (isNewName) {
      const isAdded = !nameIssue && addTypedPerson();
      if (!isAdded) return;
    }
    closeScreen();
  };

  const openPeopleScreen = () => {
    Keyboard.dismiss();
    navigation.replace('People');
  };

  return (
    <Sheet
      title={title ?? t(isMultiple ? 'people.picker.multipleTitle' : 'people.picker.singleTitle')}
      subtitle={
        isMultiple ? t('people.picker.chosenCount', { count: selectedIds.length }) : undefined
      }
      primaryAction={isMultiple ? { label: t('common.done'), onPress: finishSelection } : undefined}
      secondaryAction={{ label: t('people.picker.manage'), onPress: openPeopleScreen }}
    >
      <View style={contentStyles.sheet}>
        <SearchField
          ref={inputRef}
          label={t('people.picker.search')}
          query={query}
          onChange={setQuery}
          onSubmit={submitQuery}
          // The keyboard stays open after a name, so that several can be added in a row.
          submitBehavior={isSubmittable ? 'submit' : 'blurAndSubmit'}
          autoCapitalize="words"
          autoFocus={people.length === 0}
        />
        <FieldError issue={nameIssue} />
      </View>
      <RecordList
        layout="sheet"
        data={matches}
        scrollResetKey={query}
        renderItem={({ item }) => (
          <ChoiceRow
            role={isMultiple ? 'checkbox' : 'radio'}
            title={item.name}
            leading={<Avatar personId={item.id} />}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => togglePerson(item.id)}
          />
        )}
        ListHeaderComponent={
          mode === 'optional' && typedName === '' ? (
            <ChoiceRow
              role="radio"
              title={t('people.picker.noPerson')}
              leading={<IconTile icon="minus" palette="gray" />}
              isSelected={selectedIds.length === 0}
              onPress={clearSelection}
            />
          ) : null
        }
        ListFooterComponent={
          exactMatch || nameIssue ? null : (
            <AddPersonRow
              name={typedName}
              onPress={isNewName ? addTypedPerson : () => inputRef.current?.focus()}
            />
          )
        }
      />
    </Sheet>
  );
}
