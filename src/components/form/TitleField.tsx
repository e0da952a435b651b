import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { getTitleVariant } from '../Heading';
import { FieldError } from './FieldError';
import { type FormField, getFieldIssue } from './formField';
import { TextInput } from './TextInput';

interface Props {
  field: FormField<string>;
  label: string;
  placeholder: string;
  autoFocus: boolean;
}

/** The name of a record, edited as the editor's title. It wraps, but holds no line breaks. */
export function TitleField({ field, label, ...inputProps }: Props) {
  const colors = useColors();
  const issue = getFieldIssue(field);

  return (
    <View>
      <TextInput
        {...inputProps}
        aria-label={label}
        variant={getTitleVariant(field.state.value)}
        value={field.state.value}
        onChangeText={(text) => field.handleChange(text.replace(/[\r\n]+/g, ' '))}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={[styles.input, { borderColor: issue ? colors.danger : 'transparent' }]}
      />
      <FieldError issue={issue} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingVertical: spacing.xs, borderBottomWidth: 2 },
});
