import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { usePersonName } from '@/hooks/usePersonName';
import { usePickerListener } from '@/navigation/pickerResults';
import { iconSize, spacing } from '@/theme/tokens';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { SectionHeading } from '../Heading';
import { IconButton } from '../IconButton';
import { FieldError } from './FieldError';
import { type FormField, getFieldIssue } from './formField';
import { ListRow } from '../list/ListRow';
import { ReorderableList } from '../list/ReorderableList';

interface Props {
  field: FormField<string[]>;
  /** Explains what the order means. */
  hint: string;
}

/** The ordered member list of a shout group or rotation. */
export function MembersField({ field, hint }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPersonName = usePersonName();
  const pickerId = usePickerListener(field.handleChange);
  const memberIds = field.state.value;

  const openPicker = () => {
    Keyboard.dismiss();
    navigation.navigate('PersonPickerSheet', { pickerId, mode: 'members', selectedIds: memberIds });
  };

  return (
    <>
      <SectionHeading
        title={t('form.members.heading')}
        subtitle={memberIds.length > 1 ? hint : t('form.members.empty')}
      />
      <ReorderableList
        items={memberIds.map((id) => ({ id, name: getPersonName(id) }))}
        onReorder={(orderedIds) => {
          field.handleChange(orderedIds);
          return true;
        }}
        renderRow={({ id: memberId, name }, dragHandle) => (
          <ListRow
            title={name}
            dragHandle={dragHandle}
            leading={<Avatar personId={memberId} />}
            control={
              <IconButton
                icon="close"
                size={iconSize.row}
                color="textSecondary"
                accessibilityLabel={t('form.members.remove', { name })}
                onPress={() => field.handleChange(memberIds.filter((id) => id !== memberId))}
              />
            }
          />
        )}
      />
      <FieldError issue={getFieldIssue(field)} />
      <Button
        label={t('form.members.add')}
        icon="account-plus-outline"
        variant="secondary"
        isCompact
        onPress={openPicker}
        style={styles.addButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginTop: spacing.lg },
});
