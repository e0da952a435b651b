import { z } from 'zod';

import {
  amountSchema,
  createRequiredTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  noteSchema,
} from './fields';

export const IOU_DIRECTIONS = ['owedToMe', 'iOwe'] as const;

export const itemSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'itemRequired');

const baseIouSchema = z.object({
  id: idSchema,
  direction: z.enum(IOU_DIRECTIONS),
  personId: idSchema,
  date: dateSchema,
  dueDate: dateSchema.nullable().default(null),
  notificationEnabled: z.boolean().default(false),
  note: noteSchema.default(''),
  status: z.enum(['open', 'settled']),
  settledAt: dateSchema.nullable().default(null),
});

const moneyIouSchema = baseIouSchema.extend({
  kind: z.literal('money'),
  item: z.null().default(null),
  amount: amountSchema,
  currency: currencySchema,
});

const itemIouSchema = baseIouSchema.extend({
  kind: z.literal('item'),
  item: itemSchema,
  amount: z.null().default(null),
  currency: z.null().default(null),
});

export const iouSchema = z
  .discriminatedUnion('kind', [moneyIouSchema, itemIouSchema])
  .refine((iou) => iou.dueDate === null || iou.dueDate >= iou.date, { path: ['dueDate'] })
  .refine((iou) => iou.settledAt === null || iou.settledAt >= iou.date, { path: ['settledAt'] })
  .refine((iou) => (iou.status === 'settled') === (iou.settledAt !== null), {
    path: ['settledAt'],
  });

export const repaymentSchema = z.object({
  id: idSchema,
  iouId: idSchema,
  amount: amountSchema,
  date: dateSchema,
  note: noteSchema.default(''),
});

export type IouDirection = (typeof IOU_DIRECTIONS)[number];
export type Iou = z.infer<typeof iouSchema>;
export type MoneyIou = z.infer<typeof moneyIouSchema>;
export type Repayment = z.infer<typeof repaymentSchema>;
