import type { AppData } from './appData';
import { createIouEntries } from './iouEntries';
import type { Money } from './money';
import { groupRecords } from './records';
import { calculateRemainder, isPartlyRepaid } from './repayments';
import type { Iou } from './schemas/iou';
import type { Must } from './schemas/must';
import type { Person } from './schemas/person';
import type { Reminder } from './schemas/reminder';
import type { Rotation } from './schemas/rotation';
import type { ShoutGroup } from './schemas/shout';
import { foldText } from './textFolding';

type MoneyFormatter = (money: Money) => string;

interface SearchText {
  text: string;
  foldedText: string;
}

export interface SearchNote extends SearchText {
  /** The date of the history entry that has this note. Absent for the record's own note. */
  date?: string;
}

interface SearchFields {
  title: SearchText;
  /** The record's category, members, person or recommender. */
  names: SearchText;
  notes: SearchNote[];
}

type IndexedRecord = SearchFields &
  (
    | { section: 'reminders'; record: Reminder }
    | { section: 'shouts'; record: ShoutGroup }
    | { section: 'turns'; record: Rotation }
    | { section: 'ious'; record: Iou; repaidAmount: number }
    | { section: 'musts'; record: Must }
    | { section: 'people'; record: Person }
  );

/** `foldedText` joins all fields, so that one test rejects most entries. */
export type SearchEntry = IndexedRecord & { foldedText: string };

function indexText(text: string): SearchText {
  return { text, foldedText: foldText(text) };
}

/** An amount matches as displayed ("$1,250.50") and as a plain number ("1250.50"). */
function indexMoney(money: Money, formatMoney: MoneyFormatter): SearchText {
  const text = formatMoney(money);
  return { text, foldedText: `${money.amount.toFixed(2)} ${foldText(text)}` };
}

/** A partly repaid IOU shows its remainder, and also matches its original amount. */
function indexIouTitle(iou: Iou, repaidAmount: number, formatMoney: MoneyFormatter): SearchText {
  if (iou.kind === 'item') return indexText(iou.item);
  const total = indexMoney(iou, formatMoney);
  if (!isPartlyRepaid(iou, repaidAmount)) return total;
  const remainder = indexMoney(calculateRemainder(iou, repaidAmount), formatMoney);
  return { text: remainder.text, foldedText: `${remainder.foldedText} ${total.foldedText}` };
}

/** Returns a function from a parent's id to the notes of its history entries. */
function indexHistory<Entry extends { note: string }>(
  entries: readonly Entry[],
  getParentId: (entry: Entry) => string,
  getDate: (entry: Entry) => string,
): (parentId: string) => SearchNote[] {
  const entriesWithNotes = entries.filter((entry) => entry.note !== '');
  const entriesByParentId = groupRecords(entriesWithNotes, getParentId);
  return (parentId) =>
    (entriesByParentId.get(parentId) ?? []).map((entry) => ({
      text: entry.note,
      foldedText: foldText(entry.note),
      date: getDate(entry),
    }));
}

/** Returns a function from ids to their names. It omits the owner and removed records. */
function indexNames(records: readonly { id: string; name: string }[]) {
  const namesById = new Map<string | null, string>(records.map(({ id, name }) => [id, name]));
  return (ids: readonly (string | null)[]) =>
    indexText(ids.flatMap((id) => namesById.get(id) ?? []).join(', '));
}

function indexRecords(data: AppData, formatMoney: MoneyFormatter): IndexedRecord[] {
  const getPersonNames = indexNames(data.people);
  const getCategoryNames = indexNames(data.categories);
  const getDate = (entry: { date: string }) => entry.date;
  const getShoutNotes = indexHistory(data.shouts, (shout) => shout.groupId, getDate);
  const getRepaymentNotes = indexHistory(data.repayments, (repayment) => repayment.iouId, getDate);
  const getCompletionNotes = indexHistory(
    data.completions,
    (completion) => completion.reminderId,
    (completion) => completion.doneOn,
  );

  return [
    ...data.people.map((record): IndexedRecord => ({
      section: 'people',
      record,
      title: indexText(record.name),
      names: indexText(''),
      notes: [],
    })),
    ...data.reminders.map((record): IndexedRecord => ({
      section: 'reminders',
      record,
      title: indexText(record.title),
      names: getCategoryNames([record.categoryId]),
      notes: [indexText(record.notes), ...getCompletionNotes(record.id)],
    })),
    ...data.shoutGroups.map((record): IndexedRecord => ({
      section: 'shouts',
      record,
      title: indexText(record.name),
      names: getPersonNames(record.memberIds),
      notes: getShoutNotes(record.id),
    })),
    ...data.rotations.map((record): IndexedRecord => ({
      section: 'turns',
      record,
      title: indexText(record.name),
      names: getPersonNames(record.memberIds),
      notes: [],
    })),
    ...createIouEntries(data.ious, data.repayments).map(
      ({ iou: record, repaidAmount }): IndexedRecord => ({
        section: 'ious',
        record,
        repaidAmount,
        title: indexIouTitle(record, repaidAmount, formatMoney),
        names: getPersonNames([record.personId]),
        notes: [indexText(record.note), ...getRepaymentNotes(record.id)],
      }),
    ),
    ...data.musts.map((record): IndexedRecord => ({
      section: 'musts',
      record,
      title: indexText(record.title),
      names: getPersonNames([record.recommenderId]),
      notes: [indexText(record.note), indexText(record.link)],
    })),
  ];
}

/** Returns one entry for each record that a result can open, with all of its text folded. */
export function buildSearchIndex(data: AppData, formatMoney: MoneyFormatter): SearchEntry[] {
  return indexRecords(data, formatMoney).map((fields) => {
    const texts = [fields.title, fields.names, ...fields.notes];
    return Object.assign(fields, { foldedText: texts.map((text) => text.foldedText).join('\n') });
  });
}
