import { z } from 'zod';

import { categorySchema } from './schemas/category';
import { iouSchema, repaymentSchema } from './schemas/iou';
import { mustSchema } from './schemas/must';
import { personSchema } from './schemas/person';
import { completionSchema, reminderSchema } from './schemas/reminder';
import { rotationSchema, turnEventSchema } from './schemas/rotation';
import { settingsSchema } from './schemas/settings';
import { shoutGroupSchema, shoutSchema } from './schemas/shout';

/** The version of both the stored data and the export file. */
export const FORMAT_VERSION = 1;

const collectionsSchema = z.object({
  people: z.array(personSchema),
  categories: z.array(categorySchema),
  reminders: z.array(reminderSchema),
  completions: z.array(completionSchema),
  shoutGroups: z.array(shoutGroupSchema),
  shouts: z.array(shoutSchema),
  rotations: z.array(rotationSchema),
  turnEvents: z.array(turnEventSchema),
  ious: z.array(iouSchema),
  repayments: z.array(repaymentSchema),
  musts: z.array(mustSchema),
});

export const appDataSchema = collectionsSchema.extend({ settings: settingsSchema });

export const COLLECTION_NAMES = collectionsSchema.keyof().options;
export const DATA_KEYS = appDataSchema.keyof().options;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
/** All persisted data. Each collection is in insertion order. */
export type AppData = z.infer<typeof appDataSchema>;
/** The new value of each collection that one commit replaces. */
export type Changes = Partial<AppData>;

export function createEmptyData(): AppData {
  return {
    people: [],
    categories: [],
    reminders: [],
    completions: [],
    shoutGroups: [],
    shouts: [],
    rotations: [],
    turnEvents: [],
    ious: [],
    repayments: [],
    musts: [],
    settings: settingsSchema.parse({}),
  };
}
