import type { SectionName } from '@/domain/schemas/settings';

import type { IconName } from './Icon';

export const SECTION_ICONS: Record<SectionName, IconName> = {
  reminders: 'bell-outline',
  shouts: 'coffee-outline',
  turns: 'autorenew',
  ious: 'swap-horizontal',
  musts: 'star-outline',
};
