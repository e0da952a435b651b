import {
  addMust,
  completeMust,
  deleteMust,
  isWebAddress,
  mustInputSchema,
  ratingInputSchema,
  reopenMust,
} from '@/domain/musts';

import { createData, createMust } from '../support/records';

const DONE_MUST = createMust({ status: 'done', rating: 4, doneAt: '2027-03-10' });

describe('addMust', () => {
  it('adds an unrated must that is to do', () => {
    const input = mustInputSchema.parse(createMust());
    const addedAt = '2027-03-10T04:00:00.000Z';

    const { musts } = addMust(createData(), input, 'piranesi', new Date(addedAt));

    expect(musts).toEqual([createMust({ status: 'todo', rating: null, doneAt: null, addedAt })]);
  });
});

describe('completeMust', () => {
  it('stores the rating and the date', () => {
    const data = createData({ musts: [createMust()] });

    expect(completeMust(data, 'piranesi', 4, '2027-03-10').musts).toEqual([DONE_MUST]);
  });
});

describe('reopenMust', () => {
  it('clears rating and doneAt', () => {
    const { musts } = reopenMust(createData({ musts: [DONE_MUST] }), 'piranesi');

    expect(musts[0]).toMatchObject({ status: 'todo', rating: null, doneAt: null });
  });
});

describe('deleteMust', () => {
  it('keeps the other musts', () => {
    const otherMust = createMust({ id: 'other' });
    const data = createData({ musts: [createMust(), otherMust] });

    expect(deleteMust(data, 'piranesi').musts).toEqual([otherMust]);
  });
});

describe('mustInputSchema', () => {
  it.each([
    ['a title of only whitespace', { title: ' ' }, 'titleRequired'],
    ['a title of 81 characters', { title: 'x'.repeat(81) }, 'tooLong'],
    ['a note of 2,001 characters', { note: 'x'.repeat(2001) }, 'tooLong'],
    ['link text of 2,001 characters', { link: 'x'.repeat(2001) }, 'tooLong'],
  ])('rejects %s', (_, overrides, expectedCode) => {
    const { error } = mustInputSchema.safeParse(createMust(overrides));

    expect(error.issues.map((issue) => issue.message)).toEqual([expectedCode]);
  });

  it('trims pasted link text', () => {
    const input = mustInputSchema.parse(createMust({ link: ' https://example.com\n' }));

    expect(input.link).toBe('https://example.com');
  });
});

describe('ratingInputSchema', () => {
  it.each([null, 1, 5])('accepts %p', (rating) => {
    expect(ratingInputSchema.safeParse({ rating }).success).toBe(true);
  });

  it.each([0, 6, 2.5])('rejects %p', (rating) => {
    expect(ratingInputSchema.safeParse({ rating }).success).toBe(false);
  });
});

describe('isWebAddress', () => {
  it.each(['http://example.com', 'https://example.com/café?page=2#top', 'Https://Example.com'])(
    'accepts %p',
    (link) => {
      expect(isWebAddress(link)).toBe(true);
    },
  );

  it.each([
    '',
    '14 Station Street',
    'example.com',
    'https://',
    'https:///path',
    'https://example.com and ask for Mei',
    'See https://example.com',
    'tel:0255501234',
    'javascript:alert(1)',
    'file:///notes.txt',
  ])('rejects %p', (link) => {
    expect(isWebAddress(link)).toBe(false);
  });
});
