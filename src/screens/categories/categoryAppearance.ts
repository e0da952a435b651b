import type { IconName } from '@/components/Icon';
import type { IconAppearance } from '@/components/IconTile';
import type { Category } from '@/domain/schemas/category';

/** The glyph of each symbol key. Keys are stored in `Category.icon`, so they must not be renamed. */
export const CATEGORY_ICONS = {
  home: 'home-outline',
  car: 'car-outline',
  pet: 'paw-outline',
  heart: 'heart-outline',
  tooth: 'tooth-outline',
  pill: 'pill',
  plant: 'sprout-outline',
  wrench: 'wrench-outline',
  bike: 'bike',
  laptop: 'laptop',
  wallet: 'wallet-outline',
  passport: 'passport',
  gift: 'gift-outline',
  broom: 'broom',
  water: 'water-outline',
  fire: 'fire',
  scissors: 'content-cut',
  plane: 'airplane',
  bed: 'bed-outline',
  sofa: 'sofa-outline',
  fridge: 'fridge-outline',
  laundry: 'washing-machine',
  shower: 'shower-head',
  bulb: 'lightbulb-outline',
  tree: 'tree-outline',
  flower: 'flower-outline',
  pool: 'pool',
  grill: 'grill-outline',
  bug: 'bug-outline',
  recycle: 'recycle',
  doctor: 'stethoscope',
  glasses: 'glasses',
  fitness: 'dumbbell',
  baby: 'baby-carriage',
  family: 'account-group-outline',
  clothes: 'tshirt-crew-outline',
  work: 'briefcase-outline',
  school: 'school-outline',
  document: 'file-document-outline',
  shield: 'shield-check-outline',
  key: 'key-outline',
  phone: 'cellphone',
  boat: 'sail-boat',
  tent: 'tent',
  music: 'music-note-outline',
  camera: 'camera-outline',
  battery: 'battery-outline',
  tag: 'tag-outline',
} as const satisfies Record<string, IconName>;

function isCategoryIconKey(key: string): key is keyof typeof CATEGORY_ICONS {
  return Object.hasOwn(CATEGORY_ICONS, key);
}

export const CATEGORY_ICON_KEYS = Object.keys(CATEGORY_ICONS).filter(isCategoryIconKey);

/** Without a category, returns the appearance of "Uncategorised". */
export function getCategoryAppearance(category: Category | null | undefined): IconAppearance {
  if (!category) return { icon: 'bell-outline', palette: 'gray' };
  const iconKey = isCategoryIconKey(category.icon) ? category.icon : 'tag';
  return { icon: CATEGORY_ICONS[iconKey], palette: category.color };
}
