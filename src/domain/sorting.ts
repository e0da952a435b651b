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

/** Sorts by date, descending. Among equal dates, the record inserted last comes first. */
export function sortNewestFirst<T>(records: readonly T[], getDate: (record: T) => string): T[] {
  return records
    .map((record) => ({ record, date: getDate(record) }))
    .sort((first, second) => compareIsoStrings(first.date, second.date))
    .map(({ record }) => record)
    .reverse();
}
