import type { PaletteName } from '@/domain/schemas/category';

// Mint is reserved for the owner and gray for a removed person.
const ASSIGNABLE_PALETTES = ['amber', 'sky', 'coral', 'violet', 'rose', 'lime'] as const;

/** Hashes `id` to a palette, so that a record has the same colour on every screen. */
export function getPaletteForId(id: string): PaletteName {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ASSIGNABLE_PALETTES[hash % ASSIGNABLE_PALETTES.length] ?? 'gray';
}
