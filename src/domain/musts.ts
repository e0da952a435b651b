import { z } from 'zod';

import type { AppData, Changes } from './appData';
import { getRecord, removeRecord, replaceRecord } from './records';
import { idSchema, noteSchema, titleSchema } from './schemas/fields';
import { type Must, MUST_TYPES, ratingSchema } from './schemas/must';

const WEB_ADDRESS_PATTERN = /^https?:\/\/[^\s/?#]\S*$/i;

export const mustInputSchema = z.object({
  title: titleSchema,
  type: z.enum(MUST_TYPES),
  recommenderId: idSchema.nullable(),
  note: noteSchema,
  link: noteSchema,
});

export const ratingInputSchema = z.object({ rating: ratingSchema });

export type MustInput = z.output<typeof mustInputSchema>;

/** Tests whether the whole of `link` is one `http` or `https` address. */
export function isWebAddress(link: string): boolean {
  return WEB_ADDRESS_PATTERN.test(link);
}

export function addMust(data: AppData, input: MustInput, id: string, now: Date): Changes {
  const must: Must = {
    id,
    ...input,
    status: 'todo',
    rating: null,
    addedAt: now.toISOString(),
    doneAt: null,
  };
  return { musts: [...data.musts, must] };
}

export function updateMust(data: AppData, mustId: string, fields: Partial<Must>): Changes {
  return { musts: replaceRecord(data.musts, { ...getRecord(data.musts, mustId), ...fields }) };
}

export function completeMust(
  data: AppData,
  mustId: string,
  rating: number | null,
  today: string,
): Changes {
  return updateMust(data, mustId, { status: 'done', rating, doneAt: today });
}

export function reopenMust(data: AppData, mustId: string): Changes {
  return updateMust(data, mustId, { status: 'todo', rating: null, doneAt: null });
}

export function deleteMust(data: AppData, mustId: string): Changes {
  return { musts: removeRecord(data.musts, mustId) };
}
