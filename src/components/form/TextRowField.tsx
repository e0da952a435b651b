import { type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { iconSize, minHeight, spacing } from '@/theme/tokens';

import type { IconName } from '../Icon';
import { LineIcon } from '../LineIcon';
import { FieldError } from './FieldError';
import { type FormField, getFieldIssue } from './formField';
import { TextInput } from './TextInput';

const VERTICAL_PADDING = (minHeight.fieldRow - iconSize.row) / 2;

interface Props extends TextInputProps {
  field: FormField<string>;
  icon: IconName;
  label: string;
}

/** An editor row whose text grows with its content. */
export function TextRowField({ field, icon, label, ...inputProps }: Props) {
  const styles = useStyles();
  const issue = getFieldIssue(field);

  return (
    <View>
      <View style={[styles.row, issue && styles.invalidRow]}>
        <View style={styles.icon}>
          <LineIcon textVariant="row" name={icon} />
        </View>
        <TextInput
          multiline
          scrollEnabled={false}
          {...inputProps}
          aria-label={label}
          value={field.state.value}
          onChangeText={field.handleChange}
          style={styles.input}
        />
      </View>
      <FieldError issue={issue} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  invalidRow: { borderColor: colors.danger },
  icon: { paddingTop: VERTICAL_PADDING },
  input: {
    flex: 1,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    textAlignVertical: 'top',
  },
}));
