import { z } from 'zod';

import { dateTimeSchema, timeSchema } from './fields';

export const SORT_ORDERS = {
  reminders: ['dueDate', 'title', 'lastDone'],
  shouts: ['latestShout', 'name'],
  turns: ['latestActivity', 'name'],
  ious: ['date', 'dueDate', 'person'],
  musts: ['dateAdded', 'title', 'recommender'],
} as const;

const sortOrdersSchema = z.object({
  reminders: z.enum(SORT_ORDERS.reminders).default('dueDate'),
  shouts: z.enum(SORT_ORDERS.shouts).default('latestShout'),
  // Sorted by name, a card keeps its position when its Done button is pressed.
  turns: z.enum(SORT_ORDERS.turns).default('name'),
  ious: z.enum(SORT_ORDERS.ious).default('date'),
  musts: z.enum(SORT_ORDERS.musts).default('dateAdded'),
});

export const settingsSchema = z.object({
  defaultNotifyTime: timeSchema.default('09:00'),
  overdueFollowUpEnabled: z.boolean().default(true),
  lastExportedAt: dateTimeSchema.nullable().default(null),
  sortOrders: sortOrdersSchema.prefault({}),
});

export type SortOrders = z.infer<typeof sortOrdersSchema>;
export type SectionName = keyof SortOrders;
export type Settings = z.infer<typeof settingsSchema>;
