import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 350;

/**
 * Ignores touches just after its screen regains focus. Its controls lie under the Save button of a
 * sheet, where the second tap of a double tap would otherwise press them.
 */
export function TapThroughGuard({ style, ...viewProps }: ViewProps) {
  const navigation = useNavigation();
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribeFromBlur = navigation.addListener('blur', () => {
      clearTimeout(timeout);
      setIsBlocking(true);
    });
    const unsubscribeFromFocus = navigation.addListener('focus', () => {
      timeout = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
      clearTimeout(timeout);
    };
  }, [navigation]);

  return <View {...viewProps} collapsable={false} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
