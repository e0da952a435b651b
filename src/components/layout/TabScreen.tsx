import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SectionName } from '@/domain/schemas/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, spacing } from '@/theme/tokens';

import { Text } from '../Text';
import { AddButton, type AddButtonProps } from './AddButton';
import { BottomOverlay } from './BottomOverlay';
import { TabTitleRow } from './TabTitleRow';

interface Props extends PropsWithChildren {
  section: SectionName;
  /** Hides the summary and the add button, because the empty state has its own button. */
  isEmpty: boolean;
  summary: ReactNode;
  addAction: AddButtonProps;
}

export function TabScreen({ section, isEmpty, summary, addAction, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.header}>
        <TabTitleRow section={section} />
        {!isEmpty && (
          <Text variant="metadata" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
      {children}
      <BottomOverlay>{!isEmpty && <AddButton {...addAction} />}</BottomOverlay>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingLeft: inset.cardContent, paddingRight: inset.card, paddingBottom: spacing.md },
}));
