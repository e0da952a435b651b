import type { IconAppearance } from '@/components/IconTile';
import type { MustType } from '@/domain/schemas/must';

export const MUST_TYPE_APPEARANCES: Record<MustType, IconAppearance> = {
  film: { icon: 'movie-open-outline', palette: 'violet' },
  show: { icon: 'television-classic', palette: 'sky' },
  book: { icon: 'book-open-page-variant-outline', palette: 'amber' },
  restaurant: { icon: 'silverware-fork-knife', palette: 'coral' },
  experience: { icon: 'compass-outline', palette: 'mint' },
  other: { icon: 'shape-outline', palette: 'rose' },
};
