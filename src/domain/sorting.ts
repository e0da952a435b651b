import { groupRecords } from './records';
import { foldText } from './textFolding';

const ASCII_WORDS = /^[a-z ]*$/i;
const DIGIT_RUNS = /\d+/g;
const PADDED_DIGIT_COUNT = 10;

export type Comparator<T> = (first: T, second: T) => number;

/** Returns a comparator that follows the locale, ignores case and orders digits numerically. */
export function createTextComparator(languageTag: string): Comparator<string> {
  const collator = new Intl.Collator(languageTag, { sensitivity: 'accent', numeric: true });
  return (first, second) => collator.compare(first, second);
}

/** Orders ISO dates or normalised instants, earliest first. An empty string precedes them all. */
export function compareIsoStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortRecords<T>(records: readonly T[], comparator: Comparator<T>): T[] {
  return [...records].sort(comparator);
}

/** Sorts by the code units of a key, then by `compareTies` if given, then by input order. */
export function sortByKey<T>(
  records: readonly T[],
  getKey: (record: T) => string,
  compareTies?: Comparator<T>,
): T[] {
  const recordsByKey = groupRecords(records, getKey);
  const sortedRecords: T[] = [];
  const appendRecord = (record: T) => sortedRecords.push(record);
  [...recordsByKey.keys()].sort().forEach((key) => {
    const tiedRecords = recordsByKey.get(key) ?? [];
    if (compareTies && tiedRecords.length > 1) tiedRecords.sort(compareTies);
    tiedRecords.forEach(appendRecord);
  });
  return sortedRecords;
}

function createApproximateSortKey(text: string): string {
  if (ASCII_WORDS.test(text)) return text.toLowerCase();
  return foldText(text).replace(DIGIT_RUNS, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/**
 * Sorts in the order of `compareText`. Collation is slow in Hermes, so it only verifies an
 * approximate order, and sorts if that order is wrong.
 */
export function sortByText<T>(
  records: readonly T[],
  getText: (record: T) => string,
  compareText: Comparator<string>,
): T[] {
  const sortedRecords = sortByKey(records, (record) => createApproximateSortKey(getText(record)));
  const texts = sortedRecords.map(getText);
  const isOrdered = texts
    .slice(1)
    .every((text, index) => compareText(texts[index] ?? '', text) <= 0);
  if (isOrdered) return sortedRecords;
  return sortedRecords.sort((first, second) => compareText(getText(first), getText(second)));
}

/** Sorts by date, descending. Among equal dates, the record inserted last comes first. */
export function sortNewestFirst<T>(records: readonly T[], getDate: (record: T) => string): T[] {
  return sortByKey(records, getDate).reverse();
}
