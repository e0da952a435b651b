import { type AppData, COLLECTION_NAMES, type CollectionName } from './appData';
import { groupRecords, type Identified } from './records';
import { findRepaymentError, type RepaymentError } from './repayments';
import { OWNER_ID } from './schemas/person';

/** A rule between records that the record at `index` of `collection` violates. */
export interface IntegrityError {
  code: 'duplicateId' | 'missingReference' | RepaymentError['code'];
  collection: CollectionName;
  index: number;
  field: string;
}

function collectIds(records: readonly Identified[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function findDuplicateId(data: AppData): IntegrityError | null {
  for (const collection of COLLECTION_NAMES) {
    const seenIds = new Set<string>();
    for (const { id } of data[collection]) {
      if (seenIds.has(id)) {
        return { code: 'duplicateId', collection, index: seenIds.size, field: 'id' };
      }
      seenIds.add(id);
    }
  }
  return null;
}

/** A payer, a turn's person, a settled IOU's person and a recommender can be a removed person. */
function findMissingReference(data: AppData): IntegrityError | null {
  const personIds = collectIds(data.people);
  const categoryIds = collectIds(data.categories);
  const reminderIds = collectIds(data.reminders);
  const groupIds = collectIds(data.shoutGroups);
  const rotationIds = collectIds(data.rotations);
  const iouIds = collectIds(data.ious);

  const hasAllMembers = ({ memberIds }: { memberIds: string[] }) =>
    memberIds.every((id) => id === OWNER_ID || personIds.has(id));
  const hasCategory = ({ categoryId }: { categoryId: string | null }) =>
    categoryId === null || categoryIds.has(categoryId);
  const checkField = <Name extends CollectionName>(
    collection: Name,
    field: keyof AppData[Name][number] & string,
    isValid: (record: AppData[Name][number]) => boolean,
  ): IntegrityError | null => {
    const index = data[collection].findIndex((record) => !isValid(record));
    return index === -1 ? null : { code: 'missingReference', collection, index, field };
  };

  return (
    checkField('reminders', 'categoryId', hasCategory) ??
    checkField('completions', 'reminderId', ({ reminderId }) => reminderIds.has(reminderId)) ??
    checkField('shoutGroups', 'memberIds', hasAllMembers) ??
    checkField('shouts', 'groupId', ({ groupId }) => groupIds.has(groupId)) ??
    checkField('rotations', 'memberIds', hasAllMembers) ??
    checkField('turnEvents', 'rotationId', ({ rotationId }) => rotationIds.has(rotationId)) ??
    checkField('ious', 'personId', (iou) => iou.status !== 'open' || personIds.has(iou.personId)) ??
    checkField('repayments', 'iouId', ({ iouId }) => iouIds.has(iouId))
  );
}

function findInvalidRepayments(data: AppData): IntegrityError | null {
  const repaymentsByIouId = groupRecords(data.repayments, (repayment) => repayment.iouId);
  for (const [index, iou] of data.ious.entries()) {
    const error = findRepaymentError(iou, repaymentsByIouId.get(iou.id) ?? []);
    if (error) return { ...error, collection: 'ious', index };
  }
  return null;
}

/** Returns the first violation of a rule that no single record's schema can check. */
export function findIntegrityError(data: AppData): IntegrityError | null {
  return findDuplicateId(data) ?? findMissingReference(data) ?? findInvalidRepayments(data);
}
