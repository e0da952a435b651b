import * as fc from 'fast-check';

import { createTextComparator, sortByText } from '@/domain/sorting';

function sortTexts(texts, compareText = createTextComparator('en-AU')) {
  return sortByText(texts, (text) => text, compareText);
}

it.each(['en-AU', 'sv-SE', 'zh-CN'])(
  'orders any texts as the collator of %s does',
  (languageTag) => {
    const compareText = createTextComparator(languageTag);
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'aAbzäåéß019 -_’中啊😀'),
      maxLength: 4,
    });

    fc.assert(
      fc.property(fc.array(textArbitrary), (texts) => {
        const expectedTexts = [...texts].sort(compareText);

        const orders = sortTexts(texts, compareText).map((text, index) =>
          compareText(text, expectedTexts[index]),
        );

        expect(orders).toEqual(texts.map(() => 0));
      }),
    );
  },
);

it('keeps the input order of texts that differ only in case', () => {
  expect(sortTexts(['oven', 'Bike', 'Oven'])).toEqual(['Bike', 'oven', 'Oven']);
});

it('calls the collator once per adjacent pair of plain titles', () => {
  const compareText = jest.fn(createTextComparator('en-AU'));

  sortTexts(['Tyre 10', 'café', 'Tyre 9', 'Cake', 'Bins', 'oven'], compareText);

  expect(compareText).toHaveBeenCalledTimes(5);
});
