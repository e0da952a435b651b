import type { IconAppearance } from '@/components/IconTile';
import type { ShoutGroupKind } from '@/domain/schemas/shout';

export const SHOUT_KIND_APPEARANCES: Record<ShoutGroupKind, IconAppearance> = {
  coffee: { icon: 'coffee-outline', palette: 'amber' },
  drinks: { icon: 'glass-cocktail', palette: 'violet' },
  meal: { icon: 'silverware-fork-knife', palette: 'coral' },
  other: { icon: 'shape-outline', palette: 'sky' },
};
