import { type PropsWithChildren, useCallback } from 'react';
import { type ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, minHeight, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { FormScrollContext, useFormScroll } from '../form/useFormScroll';
import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';
import { contentStyles } from './contentStyles';
import { SaveErrorNotice } from './SaveErrorNotice';
import { ScrollViewRefContext } from './ScrollViewRefContext';

interface Props extends PropsWithChildren {
  onSubmit: () => Promise<void>;
  /** For a record that has no detail screen to delete it from. */
  deleteAction?: { label: string; onPress: () => void };
}

export function EditorScreen({ onSubmit, deleteAction, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { scrollViewRef, contentRef, formScroll, scrollToError } = useFormScroll();

  // An animated ref returns a value, which this scroll view's ref type does not allow.
  const setScrollView = useCallback(
    (scrollView: ScrollView | null) => {
      scrollViewRef(scrollView);
    },
    [scrollViewRef],
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <TextButton label={t('common.cancel')} onPress={closeScreen} />
        <View style={styles.spacer} />
        {deleteAction && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={deleteAction.label}
            onPress={deleteAction.onPress}
          />
        )}
        <Button
          label={t('common.save')}
          variant="brand"
          isCompact
          onPress={() => void onSubmit().then(scrollToError)}
        />
      </View>
      <SaveErrorNotice />
      <KeyboardAwareScrollView
        ref={setScrollView}
        bottomOffset={minHeight.fieldRow}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={contentStyles.page}>
          <FormScrollContext value={formScroll}>
            <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
          </FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: inset.page,
  },
  spacer: { flex: 1 },
}));
