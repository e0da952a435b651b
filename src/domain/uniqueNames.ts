import type { Identified } from './records';
import { nameSchema } from './schemas/fields';
import { withErrorCode } from './validation';

interface NamedRecord extends Identified {
  name: string;
}

// iOS smart punctuation replaces a typed apostrophe with one of these.
const CURLY_APOSTROPHES = /[‘’]/g;

/** Keeps accents, because "Rene" and "René" are different names. */
function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/\s+/g, ' ');
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** Returns a name schema that rejects the names in `records`, except that of `editedId`. */
export function createUniqueNameSchema(records: readonly NamedRecord[], editedId?: string) {
  return nameSchema.refine(
    (name) => records.every((record) => record.id === editedId || !isSameName(record.name, name)),
    withErrorCode('duplicateName'),
  );
}
