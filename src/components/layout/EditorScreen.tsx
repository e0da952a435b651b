import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, minHeight, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { FieldErrorViewsContext, useScrollToError } from '../form/useScrollToError';
import { TextButton } from '../TextButton';
import { contentStyles } from './contentStyles';
import { SaveErrorNotice } from './SaveErrorNotice';
import { ScrollViewRefContext } from './ScrollViewRefContext';

interface Props extends PropsWithChildren {
  onSubmit: () => Promise<void>;
}

export function EditorScreen({ onSubmit, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { scrollViewRef, contentRef, errorViews, scrollToError } = useScrollToError();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <TextButton label={t('common.cancel')} onPress={closeScreen} />
        <Button
          label={t('common.save')}
          variant="brand"
          isCompact
          onPress={() => void onSubmit().then(scrollToError)}
        />
      </View>
      <SaveErrorNotice />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={minHeight.fieldRow}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={contentStyles.page}>
          <FieldErrorViewsContext value={errorViews}>
            <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
          </FieldErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingRight: inset.page,
  },
}));
