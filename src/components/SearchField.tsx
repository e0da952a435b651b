import type { Ref } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { useColors } from '@/theme/ThemeContext';
import { iconSize, radius, spacing } from '@/theme/tokens';

import { TextInput } from './form/TextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit?: () => void;
  submitBehavior?: 'submit' | 'blurAndSubmit';
  autoFocus?: boolean;
  autoCapitalize?: 'none' | 'words';
  fill?: 'card' | 'surface';
  ref?: Ref<NativeTextInput>;
}

export function SearchField({
  label,
  query,
  onChange,
  onSubmit,
  autoCapitalize = 'none',
  fill = 'surface',
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.container, { backgroundColor: colors[fill] }]}>
      <Icon name="magnify" size={iconSize.row} />
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        enterKeyHint={onSubmit ? 'done' : 'search'}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={iconSize.chip}
          color="textTertiary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.input,
  },
  input: { flex: 1, minHeight: 48, paddingLeft: spacing.lg },
});
