import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageScrollView } from '@/components/layout/PageScreen';
import { createThemedStyles } from '@/theme/ThemeContext';

/** A page that replaces the whole app. It has no Back button and needs no navigator. */
export function ErrorPage({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <PageScrollView>{children}</PageScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.card },
}));
