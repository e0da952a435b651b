import { type AppData, COLLECTION_NAMES } from './appData';

export const RECORD_KINDS = [
  'reminders',
  'shoutGroups',
  'rotations',
  'ious',
  'musts',
  'historyEntries',
  'categories',
  'people',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export function countRecords(data: AppData, kind: RecordKind): number {
  if (kind !== 'historyEntries') return data[kind].length;
  const { completions, shouts, turnEvents, repayments } = data;
  return completions.length + shouts.length + turnEvents.length + repayments.length;
}

export function hasRecords(data: AppData): boolean {
  return COLLECTION_NAMES.some((name) => data[name].length > 0);
}
