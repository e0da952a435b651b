import type { PaletteName } from '@/domain/schemas/category';

import type { Colors } from './colors';

export type Tone = PaletteName | 'error';

/** Returns the background and text colours of a tinted box. */
export function getToneColors(colors: Colors, tone: Tone): { tint: string; text: string } {
  return tone === 'error'
    ? { tint: colors.dangerTint, text: colors.danger }
    : colors.palettes[tone];
}
