import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { getCurrentMemberId, getPrecedingMemberId } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import { useTranslation } from '@/hooks/useTranslation';
import { getPaletteForId } from '@/theme/paletteForId';

import { useTurnText } from './useTurnText';

interface Props {
  rotation: Rotation;
  personId: string;
}

/** A rotation on the detail screen of one of its members. */
export const PersonRotationRow = memo(function PersonRotationRow({ rotation, personId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrecedingMember } = useTurnText();

  return (
    <ListRow
      title={rotation.name}
      subtitle={
        personId === getCurrentMemberId(rotation)
          ? t('turns.upNow')
          : formatPrecedingMember(getPrecedingMemberId(rotation, personId))
      }
      leading={<IconTile icon={SECTION_ICONS.turns} palette={getPaletteForId(rotation.id)} />}
      hasChevron
      onPress={() => navigation.navigate('RotationDetail', { rotationId: rotation.id })}
    />
  );
});
