import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { AvatarQueue } from '../AvatarQueue';
import { Button, type ButtonProps } from '../Button';
import { Touchable } from '../Touchable';
import { CardStrip, type CardStripProps } from './CardStrip';

interface Props extends PropsWithChildren {
  recordId: string;
  strip: CardStripProps;
  /** The members after the current one, in order. */
  waitingIds: readonly string[];
  action: ButtonProps;
  onPress: () => void;
}

/** The card of a shout group or rotation. `children` is the row about the current member. */
export function QueueCard({ recordId, strip, waitingIds, action, onPress, children }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <Touchable onPress={onPress}>
        <CardStrip {...strip} />
        <View style={styles.currentMember}>{children}</View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.queue}>
          {/* The key stops a recycled card from animating from another record's queue. */}
          <AvatarQueue key={recordId} personIds={waitingIds} />
        </View>
        <Button {...action} isCompact style={styles.action} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: spacing.lg, borderRadius: radius.card, backgroundColor: colors.card },
  currentMember: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  // The queue takes the free width, so the button grows only after it wraps to its own line.
  queue: { flexGrow: 1000 },
  action: { flexGrow: 1 },
}));
