import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaletteName } from '@/domain/schemas/category';
import { OWNER_ID } from '@/domain/schemas/person';
import { useRecord } from '@/hooks/useRecord';
import { getPaletteForId } from '@/theme/paletteForId';
import { useColors } from '@/theme/ThemeContext';
import { radius } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  personId: string;
  size?: number;
}

export const Avatar = memo(function Avatar({ personId, size = 36 }: Props) {
  const person = useRecord('people', personId);
  const isOwner = personId === OWNER_ID;
  const fallbackPalette: PaletteName = isOwner ? 'mint' : 'gray';
  const { tint, text } = useColors().palettes[person ? getPaletteForId(personId) : fallbackPalette];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      {person ? (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color: text, fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {Array.from(person.name)[0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name={isOwner ? 'account' : 'account-off-outline'} size={size * 0.58} color={text} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
