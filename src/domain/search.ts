import { groupRecords } from './records';
import type { SearchEntry, SearchNote } from './searchIndex';
import { getQueryTerms } from './textFolding';

export type SearchSection = SearchEntry['section'];

interface Match {
  rank: number;
  /** The note that contains `noteTerms`, which are the terms that the title and the names lack. */
  note?: SearchNote;
  noteTerms?: string[];
}

export interface SearchResult {
  id: string;
  entry: SearchEntry;
  terms: string[];
  match: Match;
}

interface SearchGroup {
  section: SearchSection;
  results: SearchResult[];
}

/** A lower rank comes first. */
const RANKS = { titleStart: 0, title: 1, names: 2, note: 3 };

function containsAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

/** Prefers the record's own note, which is first in `notes`, and then the latest history entry. */
function findNote(notes: readonly SearchNote[], terms: readonly string[]): SearchNote | undefined {
  let latestNote: SearchNote | undefined;
  for (const note of notes) {
    if (!containsAllTerms(note.foldedText, terms)) continue;
    if (note.date === undefined) return note;
    if (note.date >= (latestNote?.date ?? '')) latestNote = note;
  }
  return latestNote;
}

function findMatch({ title, names, notes }: SearchEntry, terms: string[]): Match | undefined {
  const nameTerms = terms.filter((term) => !title.foldedText.includes(term));
  if (nameTerms.length === 0) {
    const isAtStart = terms.some((term) => title.foldedText.startsWith(term));
    return { rank: isAtStart ? RANKS.titleStart : RANKS.title };
  }
  const noteTerms = nameTerms.filter((term) => !names.foldedText.includes(term));
  if (noteTerms.length === 0) return { rank: RANKS.names };
  const note = findNote(notes, noteTerms);
  return note && { rank: RANKS.note, note, noteTerms };
}

/**
 * Returns the records that have every word of `query` in their title, their names or one of their
 * notes, grouped by section.
 */
export function searchRecords(index: readonly SearchEntry[], query: string): SearchGroup[] {
  const terms = getQueryTerms(query);
  if (terms.length === 0) return [];

  const allResults: SearchResult[] = [];
  for (const entry of index) {
    const match = containsAllTerms(entry.foldedText, terms) && findMatch(entry, terms);
    // A record id is unique only within its collection.
    if (match) allResults.push({ id: `${entry.section}:${entry.record.id}`, entry, terms, match });
  }
  const resultsBySection = groupRecords(allResults, (result) => result.entry.section);
  return Array.from(resultsBySection, ([section, results]) => ({
    section,
    results: results.sort((first, second) => first.match.rank - second.match.rank),
  }));
}
