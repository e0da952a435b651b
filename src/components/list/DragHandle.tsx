import { createContext } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { IconTarget } from '../IconButton';

interface RowOrder {
  ids: readonly string[];
  moveRow: (id: string, targetIndex: number) => void;
}

export const RowOrderContext = createContext<RowOrder | null>(null);

/** Moves a row of a ReorderableList by a drag, or by an accessibility action. */
export function DragHandle({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation();
  const { ids, moveRow } = useRequiredContext(RowOrderContext, 'RowOrderContext');
  const index = ids.indexOf(id);

  return (
    <Sortable.Handle style={styles.handle}>
      <View
        accessible
        role="button"
        aria-label={t('common.reorder', { name })}
        aria-valuetext={t('common.position', { position: index + 1, total: ids.length })}
        accessibilityActions={[
          { name: 'moveUp', label: t('common.moveUp') },
          { name: 'moveDown', label: t('common.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
          moveRow(id, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
      >
        <IconTarget icon="drag-horizontal-variant" color="controlBorder" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon in a 44 pt target with the row's edge.
  handle: { justifyContent: 'center', marginLeft: -spacing.md },
});
