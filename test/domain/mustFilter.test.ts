import { adjustFilter } from '@/domain/listFilter';
import { DEFAULT_MUST_FILTER, MUST_FILTER_RULES } from '@/domain/mustFilter';

import { createMust } from '../support/records';

const BOOK = createMust({ id: 'book', type: 'book' });
const FILM = createMust({ id: 'film', type: 'film' });
const BOOK_FILTER = { ...DEFAULT_MUST_FILTER, type: 'book' };

function adjustMustFilter(filter, previousMusts, musts) {
  return adjustFilter(MUST_FILTER_RULES, filter, previousMusts, musts);
}

describe('adjustFilter with the must rules', () => {
  it('retains a listed must that is marked done', () => {
    const filter = adjustMustFilter(BOOK_FILTER, [BOOK], [{ ...BOOK, status: 'done' }]);

    expect(filter).toEqual({ ...BOOK_FILTER, retainedIds: ['book'] });
  });

  it('retains a listed must that is moved back to To do', () => {
    const doneFilter = { ...BOOK_FILTER, status: 'done' };

    const filter = adjustMustFilter(doneFilter, [{ ...BOOK, status: 'done' }], [BOOK]);

    expect(filter).toEqual({ ...doneFilter, retainedIds: ['book'] });
  });

  it('keeps a filter that matches the new must', () => {
    expect(adjustMustFilter(BOOK_FILTER, [FILM], [FILM, BOOK])).toBe(BOOK_FILTER);
  });

  it('clears a type that hides the new must', () => {
    expect(adjustMustFilter(BOOK_FILTER, [BOOK], [BOOK, FILM]).type).toBeNull();
  });

  it('follows the new must if another must also changed', () => {
    expect(adjustMustFilter(BOOK_FILTER, [BOOK], [{ ...BOOK }, FILM]).type).toBeNull();
  });

  it('changes only the status if the type matches the new must', () => {
    const doneFilter = { ...BOOK_FILTER, status: 'done' };

    expect(adjustMustFilter(doneFilter, [FILM], [FILM, BOOK])).toEqual(BOOK_FILTER);
  });

  it('clears the type when a listed must is edited to another type', () => {
    expect(adjustMustFilter(BOOK_FILTER, [BOOK], [{ ...BOOK, type: 'show' }]).type).toBeNull();
  });

  it('keeps the filter when a must that it already hid is edited', () => {
    expect(adjustMustFilter(BOOK_FILTER, [FILM], [{ ...FILM, note: 'Edited' }])).toBe(BOOK_FILTER);
  });

  it('keeps the filter when a must is deleted', () => {
    expect(adjustMustFilter(BOOK_FILTER, [BOOK, FILM], [FILM])).toBe(BOOK_FILTER);
  });

  it('retains nothing when a restore replaces every must', () => {
    const restoredMusts = [BOOK, FILM].map((must) => ({ ...must, status: 'done' }));

    expect(adjustMustFilter(BOOK_FILTER, [BOOK, FILM], restoredMusts).retainedIds).toEqual([]);
  });

  it('resets the filter when the last must is deleted', () => {
    expect(adjustMustFilter(BOOK_FILTER, [BOOK], [])).toEqual(DEFAULT_MUST_FILTER);
  });
});
