import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { getHeroVariant } from './Heading';
import { HeroCard } from './HeroCard';

interface Props extends Omit<ComponentProps<typeof HeroCard>, 'leading'> {
  personId: string;
}

export function PersonHeroCard({ personId, ...cardProps }: Props) {
  const styles = useStyles();
  // A long name takes width from the avatar.
  const avatarSize = getHeroVariant(cardProps.title) === 'hero' ? 52 : 32;

  return (
    <HeroCard
      {...cardProps}
      leading={
        <View style={styles.avatarOutline}>
          <Avatar personId={personId} size={avatarSize} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The avatar and the card can have the same tint.
  avatarOutline: { padding: spacing.xxs, borderRadius: radius.pill, backgroundColor: colors.card },
}));
