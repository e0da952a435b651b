import { type PropsWithChildren, useCallback, useState } from 'react';
import { AccessibilityInfo, Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { type DialogAction, DialogContext, type DialogOptions } from '@/hooks/useDialog';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { inset, radius, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

export function DialogProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper would resolve a percentage against the dialog's own height.
  const maxHeight = useWindowDimensions().height * 0.8;
  // The options outlive isVisible, so the text remains during the fade-out.
  const [options, setOptions] = useState<DialogOptions>({ title: '', message: '' });
  const [isVisible, setIsVisible] = useState(false);
  const { title, message, content, actions = [], cancelLabel } = options;

  const showDialog = useCallback((nextOptions: DialogOptions) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(nextOptions.title);
    setOptions(nextOptions);
    setIsVisible(true);
  }, []);

  const closeDialog = () => setIsVisible(false);

  const runAction = (action: DialogAction) => {
    if (!isVisible) return;
    closeDialog();
    action.onPress();
  };

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={isVisible} collapsable={false} style={styles.app}>
        {children}
      </View>
      <Dialog visible={isVisible} onDismiss={closeDialog} style={[styles.dialog, { maxHeight }]}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {content}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label={cancelLabel ?? t(actions.length > 0 ? 'common.cancel' : 'common.ok')}
            variant="secondary"
            onPress={closeDialog}
            style={styles.button}
          />
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              onPress={() => runAction(action)}
              style={styles.button}
            />
          ))}
        </View>
      </Dialog>
    </DialogContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  app: { flex: 1 },
  dialog: {
    marginHorizontal: inset.page,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  button: { flexGrow: 1 },
}));
