import type { AppData, CollectionName } from '@/domain/appData';
import type { ExportFileError } from '@/domain/exportErrors';
import type { Settings } from '@/domain/schemas/settings';

type RecordField = { [Name in CollectionName]: keyof AppData[Name][number] }[CollectionName];

const causes = {
  unreadable: {
    title: 'Couldn’t open this file',
    message: 'If it’s in cloud storage, download it to this phone, then choose it again.',
  },
  tooLarge: {
    title: 'This file is too large',
    message: 'Tallymate restores files of up to {{megabytes}} MB. Check that it’s the right one.',
  },
  notTallymate: {
    title: 'This isn’t a Tallymate file',
    message: 'Look for a name that starts with “tallymate” and ends in “.json”.',
  },
  notUtf8: {
    title: 'This isn’t a Tallymate file',
    message:
      'Look for a name that starts with “tallymate” and ends in “.json”. If you edited the file, save it again as UTF-8 text.',
  },
  damaged: {
    title: 'This file is cut short or damaged',
    message:
      'Copy or download it again, in case it didn’t finish. If you edited the file, check that it’s still valid JSON.',
  },
  newerFormat: {
    title: 'This file is from a newer Tallymate',
    message: 'Update Tallymate on this phone, then choose the file again.',
  },
  missingCollection: {
    title: 'Part of this file is missing',
    message: 'Its list of {{collection}} is missing or can’t be read.',
  },
  invalidSetting: {
    title: 'A setting isn’t valid',
    message: 'Tallymate can’t use the {{field}} in this file.',
  },
  invalidValue: {
    title: 'A record isn’t valid',
    message: '{{record}} has no valid {{field}}.',
  },
  textTooLong: {
    title: 'A record is too long',
    message: '{{record}} has more than {{maxLength}} characters in its {{field}}.',
  },
  duplicateId: {
    title: 'A record appears twice',
    message: '{{record}} has the same ID as an earlier one.',
  },
  missingReference: {
    title: 'A linked record is missing',
    message: '{{record}} is in the file without its {{field}}.',
  },
  repaymentOnItem: {
    title: 'An IOU doesn’t add up',
    message: '{{record}} is for an item, but it has payments.',
  },
  repaymentBeforeIou: {
    title: 'An IOU doesn’t add up',
    message: '{{record}} has a payment dated before the IOU began.',
  },
  repaymentsTooLarge: {
    title: 'An IOU doesn’t add up',
    message: '{{record}} has part payments that come to its whole amount or more.',
  },
} as const satisfies Record<ExportFileError['code'], object>;

const collections = {
  people: { plural: 'people', unnamed: 'A person', named: 'The person “{{name}}”' },
  categories: { plural: 'categories', unnamed: 'A category', named: 'The category “{{name}}”' },
  reminders: { plural: 'reminders', unnamed: 'A reminder', named: 'The reminder “{{name}}”' },
  completions: {
    plural: 'reminder history entries',
    unnamed: 'A history entry',
    named: 'A history entry of “{{name}}”',
  },
  shoutGroups: { plural: 'shout groups', unnamed: 'A group', named: 'The group “{{name}}”' },
  shouts: { plural: 'shouts', unnamed: 'A shout', named: 'A shout in “{{name}}”' },
  rotations: { plural: 'rotations', unnamed: 'A rotation', named: 'The rotation “{{name}}”' },
  turnEvents: { plural: 'turns', unnamed: 'A turn', named: 'A turn in “{{name}}”' },
  ious: { plural: 'IOUs', unnamed: 'An IOU', named: 'An IOU ({{name}})' },
  repayments: { plural: 'IOU payments', unnamed: 'A payment', named: 'A payment ({{name}})' },
  musts: { plural: 'musts', unnamed: 'A must', named: 'The must “{{name}}”' },
} as const satisfies Record<CollectionName, object>;

const fields = {
  action: 'action',
  addedAt: 'date added',
  advanceNoticeDays: 'early notice',
  amount: 'amount',
  categoryId: 'category',
  color: 'colour',
  createdAt: 'date added',
  currency: 'currency',
  currentIndex: 'current member',
  date: 'date',
  defaultNotifyTime: 'default notification time',
  direction: 'direction',
  doneAt: 'date done',
  doneOn: 'date done',
  dueDate: 'due date',
  groupId: 'group',
  icon: 'icon',
  id: 'ID',
  intervalCount: 'interval',
  intervalUnit: 'interval unit',
  iouId: 'IOU',
  item: 'item',
  kind: 'kind',
  lastDoneAt: 'last done date',
  lastExportedAt: 'date of the last export',
  link: 'link',
  memberIds: 'full list of members',
  name: 'name',
  nextDue: 'next due date',
  note: 'note',
  notes: 'notes',
  notificationEnabled: 'notification setting',
  notificationId: 'notification ID',
  notify: 'notification setting',
  notifyTime: 'notification time',
  overdueFollowUpEnabled: 'overdue follow-up setting',
  payerId: 'payer',
  personId: 'person',
  previousDueDate: 'previous due date',
  rating: 'rating',
  recommenderId: 'recommender',
  reminderId: 'reminder',
  rotationId: 'rotation',
  settings: 'settings',
  settledAt: 'settled date',
  sortOrder: 'position',
  sortOrders: 'sort orders',
  status: 'status',
  title: 'title',
  type: 'type',
} as const satisfies Record<RecordField | keyof Settings | 'settings', string>;

export const restoreErrors = {
  causes,
  collections,
  fields,
  withPosition: '{{message}} It’s number {{position}} in the file’s {{collection}}.',
  unchanged: 'Nothing on this phone has changed.',
} as const;
