import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '@/theme/ThemeContext';
import { iconSize } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The enclosing control provides the accessible name. */
export function Icon({ name, size = iconSize.standard, color }: Props) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.text} />
  );
}
