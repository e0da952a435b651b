import { highlightExcerpt, highlightText } from '@/domain/searchHighlight';
import { getQueryTerms } from '@/domain/textFolding';

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('highlightText', () => {
  it.each([
    ['every occurrence', 'Ladder, ladder', 'LADDER', '[Ladder], [ladder]'],
    ['each word', 'Step ladder', 'ladder step', '[Step] [ladder]'],
    ['overlapping words', 'Stepladder', 'stepl ladder', '[Stepladder]'],
    ['composed accents', 'Café Léon', 'leon', 'Café [Léon]'],
    ['decomposed accents', 'Le\u0301on cafe\u0301 bar', 'cafe', 'Le\u0301on [cafe\u0301] bar'],
    ['text after an emoji', '🍂🍂 leaves', 'leaves', '🍂🍂 [leaves]'],
    ['a whole emoji sequence', 'Ask 👩🏽‍🔧 first', '🔧', 'Ask [👩🏽‍🔧] first'],
    ['an emoji with a variation selector', 'I ❤️ it', '❤', 'I [❤️] it'],
    ['one of two flags', '🇦🇺🇳🇿', '🇳🇿', '🇦🇺[🇳🇿]'],
    ['a letter that folds to two', 'Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['a capital dotted I', 'İİ İzmir', 'izmir', 'İİ [İzmir]'],
    ['a final sigma', 'ΟΔΟΣ 5', 'οδος', '[ΟΔΟΣ] 5'],
    ['Hangul syllables', '서울 식당', '식당', '서울 [식당]'],
  ])('marks %s', (_, text, query, expectedText) => {
    expect(formatSegments(highlightText(text, getQueryTerms(query)))).toBe(expectedText);
  });
});

describe('highlightExcerpt', () => {
  const padding = 'other words '.repeat(50);

  it('replaces line breaks with spaces', () => {
    expect(formatSegments(highlightExcerpt('Shed:\r\n\nladder', ['ladder']))).toBe(
      'Shed: [ladder]',
    );
  });

  it('truncates at spaces on both sides of the first match', () => {
    const segments = highlightExcerpt(`${padding}a ladder ${padding}`, ['ladder']);

    expect(formatSegments(segments)).toBe(
      '…words other words a [ladder] other words other words other words…',
    );
  });

  it('truncates text without spaces between graphemes', () => {
    const segments = highlightExcerpt(`${'🍂'.repeat(99)}ladder`, ['ladder']);

    expect(formatSegments(segments)).toBe(`…${'🍂'.repeat(24)}[ladder]`);
  });

  it('returns the start of a text without a match', () => {
    expect(formatSegments(highlightExcerpt(padding, ['ladder']))).toBe(
      'other words other words other words…',
    );
  });
});
