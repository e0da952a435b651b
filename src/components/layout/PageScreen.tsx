import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { TextButton } from '../TextButton';
import { ActionButtons, type ActionButtonsProps } from './ActionButtons';
import { BottomOverlay } from './BottomOverlay';
import { contentStyles } from './contentStyles';
import { TapThroughGuard } from './TapThroughGuard';

interface Props extends PropsWithChildren, ActionButtonsProps {
  /** Adds Edit and Delete for the record that the page shows. */
  record?: { name: string; onEdit: () => void; onDelete: () => void };
}

/** A plain stack screen. Its child is the scroll container: a PageScrollView or a list. */
export function PageScreen({ record, primaryAction, secondaryAction, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const hasFooter = primaryAction !== undefined || secondaryAction !== undefined;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          size={30}
          accessibilityLabel={t('common.back')}
          onPress={closeScreen}
        />
        {record && (
          <View style={styles.recordActions}>
            <TextButton
              label={t('common.edit')}
              accessibilityLabel={t('common.editRecord', { name: record.name })}
              onPress={record.onEdit}
            />
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t('common.deleteRecord', { name: record.name })}
              onPress={record.onDelete}
            />
          </View>
        )}
      </View>
      <View style={styles.body}>
        {children}
        <BottomOverlay bottomInset={hasFooter ? 0 : insets.bottom} />
      </View>
      {hasFooter && (
        <TapThroughGuard style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          <ActionButtons primaryAction={primaryAction} secondaryAction={secondaryAction} />
        </TapThroughGuard>
      )}
    </View>
  );
}

export function PageScrollView({ children }: PropsWithChildren) {
  return <ScrollView contentContainerStyle={contentStyles.page}>{children}</ScrollView>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
  },
  recordActions: { flexDirection: 'row' },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: inset.page,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.separator,
  },
}));
