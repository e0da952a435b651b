import { z } from 'zod';

import { idSchema, nameSchema } from './fields';

export const PALETTE_NAMES = [
  'mint',
  'amber',
  'sky',
  'coral',
  'violet',
  'rose',
  'lime',
  'gray',
] as const;

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  icon: z.string().min(1),
  sortOrder: z.int(),
  color: z.enum(PALETTE_NAMES).default('mint'),
});

export type PaletteName = (typeof PALETTE_NAMES)[number];
export type Category = z.infer<typeof categorySchema>;
