import type { Identified } from './records';
import { nameSchema } from './schemas/fields';
import { withErrorCode } from './validation';

interface NamedRecord extends Identified {
  name: string;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
// iOS smart punctuation replaces a typed apostrophe with one of these.
const CURLY_APOSTROPHES = /[‘’]/g;

function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/\s+/g, ' ');
}

/** Tests for a substring, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldText = (value: string) => normalizeName(value).replace(COMBINING_MARKS, '');
  return foldText(text).includes(foldText(query));
}

/** Returns a name schema that rejects the names in `records`, except that of `editedId`. */
export function createUniqueNameSchema(records: readonly NamedRecord[], editedId?: string) {
  return nameSchema.refine((name) => {
    const normalizedName = normalizeName(name);
    return records.every(
      (record) => record.id === editedId || normalizeName(record.name) !== normalizedName,
    );
  }, withErrorCode('duplicateName'));
}
