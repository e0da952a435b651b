import { StyleSheet } from 'react-native';

import { usePersonNameLookup } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { iconSize, spacing } from '@/theme/tokens';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { SectionHeading } from '../Heading';
import { IconButton } from '../IconButton';
import { FieldError } from './FieldError';
import { type FormField, getFieldIssue } from './formField';
import { usePersonPicker } from './usePersonPicker';
import { DragHandle } from '../list/DragHandle';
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
  const getPersonName = usePersonNameLookup();
  const memberIds = field.state.value;
  const issue = getFieldIssue(field);
  const subtitle = memberIds.length > 1 ? hint : t('form.members.empty');
  const openPicker = usePersonPicker({
    mode: 'members',
    selectedIds: memberIds,
    onChange: field.handleChange,
  });

  return (
    <>
      <SectionHeading title={t('form.members.heading')} subtitle={issue ? undefined : subtitle} />
      <ReorderableList
        items={memberIds.map((id) => ({ id, name: getPersonName(id) }))}
        onReorder={(orderedIds) => {
          field.handleChange(orderedIds);
          return true;
        }}
        renderItem={({ item: { id: memberId, name } }) => (
          <ListRow
            title={name}
            dragHandle={<DragHandle id={memberId} name={name} />}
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
      <FieldError issue={issue} />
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
