import { z } from 'zod';

import {
  amountSchema,
  currencySchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  memberIdsSchema,
  nameSchema,
  noteSchema,
} from './fields';

export const SHOUT_GROUP_KINDS = ['coffee', 'drinks', 'meal', 'other'] as const;

export const shoutGroupSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(SHOUT_GROUP_KINDS),
  memberIds: memberIdsSchema,
  createdAt: dateTimeSchema,
});

export const shoutSchema = z
  .object({
    id: idSchema,
    groupId: idSchema,
    payerId: idSchema,
    date: dateSchema,
    amount: amountSchema.nullable().default(null),
    currency: currencySchema.nullable().default(null),
    note: noteSchema.default(''),
  })
  .refine((shout) => shout.amount === null || shout.currency !== null, { path: ['currency'] });

export type ShoutGroupKind = (typeof SHOUT_GROUP_KINDS)[number];
export type ShoutGroup = z.infer<typeof shoutGroupSchema>;
export type Shout = z.infer<typeof shoutSchema>;
