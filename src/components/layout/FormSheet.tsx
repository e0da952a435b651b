import { ScrollView, StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme/tokens';

import { FormScrollContext, useFormScroll } from '../form/useFormScroll';
import type { IconName } from '../Icon';
import { contentStyles } from './contentStyles';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Pick<SheetProps, 'title' | 'subtitle' | 'children'> {
  submitLabel: string;
  submitIcon?: IconName;
  onSubmit: () => Promise<void>;
  /** Adds a Delete button. Called after the sheet closes, so it can open a dialog. */
  onDelete?: () => void;
}

export function FormSheet({
  submitLabel,
  submitIcon,
  onSubmit,
  onDelete,
  children,
  ...titles
}: Props) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { scrollViewRef, contentRef, formScroll, scrollToError } = useFormScroll();

  const handleDelete = () => {
    closeScreen();
    onDelete?.();
  };

  return (
    <Sheet
      {...titles}
      primaryAction={{
        label: submitLabel,
        icon: submitIcon,
        onPress: () => void onSubmit().then(scrollToError),
      }}
      secondaryAction={
        onDelete && { label: t('common.delete'), variant: 'danger', onPress: handleDelete }
      }
    >
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={[contentStyles.sheet, styles.fields]}>
          <FormScrollContext value={formScroll}>{children}</FormScrollContext>
        </View>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  fields: { gap: spacing.lg },
});
