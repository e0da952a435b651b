import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FieldError } from '@/components/form/FieldError';
import { IconTile } from '@/components/IconTile';
import { contentStyles } from '@/components/layout/contentStyles';
import { Sheet } from '@/components/layout/Sheet';
import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListRow } from '@/components/list/ListRow';
import { RecordList } from '@/components/list/RecordList';
import { SearchField } from '@/components/SearchField';
import { OWNER_ID } from '@/domain/schemas/person';
import { sortRecords } from '@/domain/sorting';
import { createUniqueNameSchema, matchesQuery } from '@/domain/text';
import { useActions, useData } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useSaveAction } from '@/hooks/useSaveAction';
import { sendPickerResult } from '@/navigation/pickerResults';
import type { ScreenProps } from '@/navigation/routes';

function usePersonOptions(isOwnerOffered: boolean) {
  const { t } = useTranslation();
  const { compareText } = useFormatters();
  const people = useData('people');

  return useMemo(() => {
    const sortedPeople = sortRecords(people, (first, second) =>
      compareText(first.name, second.name),
    );
    return isOwnerOffered
      ? [{ id: OWNER_ID, name: t('common.you') }, ...sortedPeople]
      : sortedPeople;
  }, [people, isOwnerOffered, compareText, t]);
}

/** Sends every change of selection at once, so dismissing the sheet loses no choice. */
export function PersonPickerSheet({ route, navigation }: ScreenProps<'PersonPickerSheet'>) {
  const { pickerId, mode, title } = route.params;
  const isMultiple = mode === 'members';
  const { t } = useTranslation();
  const { addPerson } = useActions();
  const runSaveAction = useSaveAction({ isRepeatable: true });
  const closeScreen = useCloseScreen();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(route.params.selectedIds);
  const options = usePersonOptions(isMultiple);
  const newName = createUniqueNameSchema(options).safeParse(query);
  const isQueryEmpty = query.trim() === '';

  const changeSelection = (personIds: string[]) => {
    setQuery('');
    setSelectedIds(personIds);
    sendPickerResult(pickerId, personIds);
    if (!isMultiple) closeScreen();
  };

  const pickPerson = (personId: string) => {
    if (!isMultiple) changeSelection([personId]);
    else if (selectedIds.includes(personId))
      changeSelection(selectedIds.filter((id) => id !== personId));
    else changeSelection([...selectedIds, personId]);
  };

  const addTypedPerson = () => {
    if (newName.success) runSaveAction(() => pickPerson(addPerson(newName.data)));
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
      primaryAction={isMultiple ? { label: t('common.done'), onPress: closeScreen } : undefined}
      secondaryAction={{ label: t('people.picker.manage'), onPress: openPeopleScreen }}
    >
      <View style={contentStyles.sheet}>
        <SearchField
          ref={inputRef}
          label={t('people.picker.search')}
          query={query}
          onChange={setQuery}
          onSubmit={addTypedPerson}
          autoCapitalize="words"
        />
        <FieldError issue={newName.error?.issues.find((issue) => issue.code === 'too_big')} />
      </View>
      <RecordList
        layout="sheet"
        data={options.filter((option) => matchesQuery(option.name, query))}
        renderItem={({ item }) => (
          <ChoiceRow
            role={isMultiple ? 'checkbox' : 'radio'}
            title={item.name}
            leading={<Avatar personId={item.id} />}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => pickPerson(item.id)}
          />
        )}
        ListHeaderComponent={
          mode === 'optional' && isQueryEmpty ? (
            <ChoiceRow
              role="radio"
              title={t('people.picker.noPerson')}
              leading={<IconTile icon="minus" palette="gray" />}
              isSelected={selectedIds.length === 0}
              onPress={() => changeSelection([])}
            />
          ) : null
        }
        ListFooterComponent={
          isQueryEmpty || newName.success ? (
            <ListRow
              title={
                newName.success
                  ? t('people.picker.addNamed', { name: newName.data })
                  : t('people.picker.add')
              }
              leading={<IconTile icon="plus" palette="gray" />}
              onPress={isQueryEmpty ? () => inputRef.current?.focus() : addTypedPerson}
            />
          ) : null
        }
      />
    </Sheet>
  );
}
