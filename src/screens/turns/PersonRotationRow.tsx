import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { SECTION_ICONS } from '@/components/sectionIcons';
import { getCurrentMemberId, getPrecedingMemberId } from '@/domain/rotations';
import type { Rotation } from '@/domain/schemas/rotation';
import { usePersonName } from '@/hooks/usePersonName';
import { useTranslation } from '@/hooks/useTranslation';
import { getPersonContext } from '@/i18n/personContext';
import { getPaletteForId } from '@/theme/paletteForId';

interface Props {
  rotation: Rotation;
  personId: string;
}

/** A rotation on the detail screen of one of its members. */
export const PersonRotationRow = memo(function PersonRotationRow({ rotation, personId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const precedingId = getPrecedingMemberId(rotation, personId);
  const precedingName = usePersonName(precedingId);

  return (
    <ListRow
      title={rotation.name}
      subtitle={
        personId === getCurrentMemberId(rotation)
          ? t('turns.upNow')
          : t('turns.upAfter', { name: precedingName, context: getPersonContext(precedingId) })
      }
      leading={<IconTile icon={SECTION_ICONS.turns} palette={getPaletteForId(rotation.id)} />}
      hasChevron
      onPress={() => navigation.navigate('RotationDetail', { rotationId: rotation.id })}
    />
  );
});
