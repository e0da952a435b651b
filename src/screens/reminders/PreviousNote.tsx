import { useState } from 'react';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/hooks/useTranslation';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

const COLLAPSED_LINE_COUNT = 3;

/** The latest completion's note. A long one expands on press, so it does not hide the form. */
export function PreviousNote({ note }: { note: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.container}
    >
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT} style={styles.text}>
        <Text weight="bold" style={styles.text}>
          {t('reminders.completion.lastTime')}
        </Text>{' '}
        {note}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: colors.palettes.amber.tint,
  },
  text: { color: colors.palettes.amber.text },
}));
