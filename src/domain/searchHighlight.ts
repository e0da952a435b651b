import { foldText, isPrintableAscii } from './textFolding';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// Hermes has no Intl.Segmenter. This keeps a flag, an emoji sequence or an accented letter whole.
const GRAPHEMES = /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|\u200d.)*/gsu;
const ELLIPSIS: TextSegment = { text: '…', isMatch: false };
/** The most graphemes that an excerpt shows before and after its first match. */
const CONTEXT_LENGTH = { before: 24, after: 40 };

/** Folding can change a grapheme's length, so each folded offset maps back to its grapheme. */
function splitGraphemes(text: string) {
  const createSegment = (grapheme: string): TextSegment => ({ text: grapheme, isMatch: false });
  if (isPrintableAscii(text)) {
    const graphemes = text.split('').map(createSegment);
    return { graphemes, graphemesByOffset: graphemes, foldedText: foldText(text) };
  }

  const graphemes = (text.match(GRAPHEMES) ?? []).map(createSegment);
  const graphemesByOffset: TextSegment[] = [];
  let foldedText = '';
  for (const grapheme of graphemes) {
    foldedText += foldText(grapheme.text);
    while (graphemesByOffset.length < foldedText.length) graphemesByOffset.push(grapheme);
  }
  return { graphemes, graphemesByOffset, foldedText };
}

function markGraphemes(text: string, terms: readonly string[]): TextSegment[] {
  const { graphemes, graphemesByOffset, foldedText } = splitGraphemes(text);
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      const endOffset = offset + term.length;
      for (const grapheme of graphemesByOffset.slice(offset, endOffset)) grapheme.isMatch = true;
      offset = foldedText.indexOf(term, endOffset);
    }
  }
  return graphemes;
}

function mergeSegments(segments: readonly TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.isMatch === segment.isMatch) lastSegment.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

/** Keeps at most `maxLength` graphemes, ending before a space where there is one. */
function truncateEnd(graphemes: TextSegment[], maxLength: number): TextSegment[] {
  if (graphemes.length <= maxLength) return graphemes;
  const spaceIndex = graphemes.slice(0, maxLength + 1).findLastIndex(({ text }) => text === ' ');
  return [...graphemes.slice(0, spaceIndex > 0 ? spaceIndex : maxLength), ELLIPSIS];
}

function truncateStart(graphemes: TextSegment[], maxLength: number): TextSegment[] {
  return truncateEnd([...graphemes].reverse(), maxLength).reverse();
}

/** Splits `text` at each occurrence of `terms`, which come from getQueryTerms. */
export function highlightText(text: string, terms: readonly string[]): TextSegment[] {
  return mergeSegments(markGraphemes(text, terms));
}

/** Like highlightText, for the part of `text` around the first match, without line breaks. */
export function highlightExcerpt(text: string, terms: readonly string[]): TextSegment[] {
  const graphemes = markGraphemes(text.replace(/\s+/g, ' '), terms);
  const matchStart = Math.max(
    graphemes.findIndex(({ isMatch }) => isMatch),
    0,
  );
  let matchEnd = matchStart;
  while (graphemes[matchEnd]?.isMatch) matchEnd += 1;

  return mergeSegments([
    ...truncateStart(graphemes.slice(0, matchStart), CONTEXT_LENGTH.before),
    ...graphemes.slice(matchStart, matchEnd),
    ...truncateEnd(graphemes.slice(matchEnd), CONTEXT_LENGTH.after),
  ]);
}
