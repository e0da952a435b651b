const PRINTABLE_ASCII_TEXT = /^[ -~]*$/;
const NON_ASCII_CHARACTERS = /[^ -~]/g;
const ACCENTS_AND_VARIATION_SELECTORS = /[\u0300-\u036f]|[\ufe00-\ufe0f]/g;

/** Characters that have no Unicode decomposition, and the text that is typed for each. */
const PLAIN_EQUIVALENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII_TEXT.test(text);
}

/** Removes differences of case, accents and typographic punctuation. */
export function foldText(text: string): string {
  // Most text needs no Unicode normalisation, which is the slow step.
  if (isPrintableAscii(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_VARIATION_SELECTORS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => PLAIN_EQUIVALENTS[character] ?? character);
}

/** Returns the folded words of `query`. */
export function getQueryTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

/** Tests whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return getQueryTerms(query).every((term) => foldedText.includes(term));
}
