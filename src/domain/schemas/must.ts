import { z } from 'zod';

import { dateSchema, dateTimeSchema, idSchema, noteSchema, titleSchema } from './fields';

export const MUST_TYPES = ['film', 'show', 'book', 'restaurant', 'experience', 'other'] as const;
export const MAX_RATING = 5;

export const ratingSchema = z.int().min(1).max(MAX_RATING).nullable();

export const mustSchema = z.object({
  id: idSchema,
  title: titleSchema,
  type: z.enum(MUST_TYPES),
  recommenderId: idSchema.nullable().default(null),
  note: noteSchema.default(''),
  link: noteSchema.default(''),
  status: z.enum(['todo', 'done']),
  rating: ratingSchema.default(null),
  addedAt: dateTimeSchema,
  doneAt: dateSchema.nullable().default(null),
});

export type MustType = (typeof MUST_TYPES)[number];
export type Must = z.infer<typeof mustSchema>;
