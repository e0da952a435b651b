import { type ReactNode, useContext, useEffect, useRef } from 'react';
import {
  Keyboard,
  type TextInput as NativeTextInput,
  type TextInputProps,
  View,
} from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { Text } from '../Text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { type FormField, getFieldIssue } from './formField';
import { TextInput } from './TextInput';
import { FormScrollContext } from './useFormScroll';

function CharacterCount({ text, limit }: { text: string; limit: number }) {
  // The schemas trim the text and count code points.
  const characterCount = Array.from(text.trim()).length;

  return (
    <Text variant="metadata" color={characterCount > limit ? 'danger' : 'textSecondary'}>
      {characterCount}/{limit}
    </Text>
  );
}

interface Props extends TextInputProps {
  field: FormField<string>;
  label: string;
  /** Shows a character count. Longer text is kept and gets a field error on submit. */
  characterLimit?: number;
  /** A control inside the box, after the text. */
  trailing?: ReactNode;
}

/** A labelled text box, as used in sheets. */
export function TextField({ field, label, characterLimit, trailing, style, ...inputProps }: Props) {
  const styles = useStyles();
  const issue = getFieldIssue(field);
  const text = field.state.value;
  const formScroll = useContext(FormScrollContext);
  const inputRef = useRef<NativeTextInput>(null);

  // The sheet shrinks when the keyboard opens, which can hide the focused input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputRef.current?.isFocused()) formScroll?.scrollToView(inputRef.current);
    });
    return () => subscription.remove();
  }, [formScroll]);

  return (
    <View>
      <FieldLabel
        label={label}
        trailing={
          characterLimit !== undefined && <CharacterCount text={text} limit={characterLimit} />
        }
      />
      <View style={[styles.box, issue && styles.invalidBox]}>
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={text}
          onChangeText={field.handleChange}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </View>
      <FieldError issue={issue} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  input: { flex: 1, padding: spacing.lg },
  multilineInput: { maxHeight: 160, textAlignVertical: 'top' },
}));
