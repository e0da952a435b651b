import type { PropsWithChildren } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, radius, spacing } from '@/theme/tokens';

import { getHeroVariant } from '../Heading';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { ActionButtons, type ActionButtonsProps } from './ActionButtons';
import { SaveErrorNotice } from './SaveErrorNotice';

export interface SheetProps extends PropsWithChildren, ActionButtonsProps {
  title: string;
  subtitle?: string;
}

/** The content of a native sheet. Its child must shrink and scroll when the height is limited. */
export function Sheet({ title, subtitle, primaryAction, secondaryAction, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // Both platforms move the sheet above the keyboard, so it must fit the remaining height.
  const maxHeight =
    useWindowDimensions().height -
    insets.top -
    Math.max(keyboardHeight, insets.bottom) -
    spacing.xl;
  // An iOS sheet adds its own bottom inset. Android moves this one behind the open keyboard.
  const bottomInset = Platform.OS === 'ios' ? 0 : insets.bottom;

  return (
    <View
      role="dialog"
      aria-label={title}
      collapsable={false}
      style={[styles.sheet, { maxHeight }]}
    >
      <View style={styles.grabber} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant={getHeroVariant(title)} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={closeScreen} />
      </View>
      {children}
      <SaveErrorNotice />
      <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
        <ActionButtons primaryAction={primaryAction} secondaryAction={secondaryAction} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: inset.page,
    paddingRight: inset.card,
    paddingBottom: spacing.lg,
  },
  titles: { flex: 1, paddingTop: spacing.sm },
  footer: { paddingHorizontal: inset.page, paddingTop: spacing.lg },
}));
