import {
  createAmountInputSchema,
  getUsedCurrencies,
  parseMoneyInput,
  sumAmounts,
  sumByCurrency,
} from '@/domain/money';

import { createMoneyIou, createShout } from '../support/records';

describe('parseMoneyInput', () => {
  describe.each(['en-AU', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])('in %s', (languageTag) => {
    it.each(['12,50', '12.50', '12.5', ' 12,5 '])('parses %j as 12.5', (text) => {
      expect(parseMoneyInput(text, languageTag)).toBe(12.5);
    });
  });

  it.each([
    ['19.99', 19.99],
    ['8.20', 8.2],
    ['0.29', 0.29],
    ['.5', 0.5],
    ['999,999,999.99', 999_999_999.99],
  ])('parses %j exactly', (text, expectedAmount) => {
    expect(parseMoneyInput(text, 'en-AU')).toBe(expectedAmount);
  });

  it.each([
    ['1,250', 'en-AU'],
    ['1 250', 'en-AU'],
    ['1.250', 'de-DE'],
    ['1.250', 'es-ES'],
    ['1 250', 'fr-FR'],
    ['1\u202f250', 'fr-FR'],
    ["1'250", 'de-CH'],
    ['1’250', 'de-CH'],
  ])('accepts the grouping of %j in %s', (text, languageTag) => {
    expect(parseMoneyInput(text, languageTag)).toBe(1250);
  });

  it('accepts two-digit groups in en-IN', () => {
    expect(parseMoneyInput('1,25,000.50', 'en-IN')).toBe(125_000.5);
  });

  it.each([
    ['١٢٫٥٠', 'ar-EG'],
    ['１２．５０', 'ja-JP'],
  ])('accepts the digits of %j in %s', (text, languageTag) => {
    expect(parseMoneyInput(text, languageTag)).toBe(12.5);
  });

  it.each([
    '1.250',
    '0',
    '0.00',
    '-5',
    ',',
    '1e3',
    '',
    '12.',
    '0,250',
    '12 50',
    '1,2500',
    '$5',
    '5²',
    '5\n6',
    '1000000000',
  ])('rejects %j in en-AU', (text) => {
    expect(parseMoneyInput(text, 'en-AU')).toBeNull();
  });

  it('rejects 1,250 in de-DE', () => {
    expect(parseMoneyInput('1,250', 'de-DE')).toBeNull();
  });
});

describe('createAmountInputSchema', () => {
  it.each([
    ['', 'amountNotPositive'],
    ['0', 'amountNotPositive'],
    ['-5', 'amountNotPositive'],
    ['1.250', 'amountTooPrecise'],
    ['1e3', 'amountInvalid'],
    ['1000000000', 'amountTooLarge'],
  ])('reports %j as %s', (text, expectedCode) => {
    const { error } = createAmountInputSchema('en-AU').safeParse(text);

    expect(error.issues.map(({ message }) => message)).toEqual([expectedCode]);
  });
});

it('adds 0.10 and 0.20 to exactly 0.30', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

it('keeps a separate total per currency', () => {
  const totals = sumByCurrency([
    { amount: 1.1, currency: 'AUD' },
    { amount: 300, currency: 'JPY' },
    { amount: 2.2, currency: 'AUD' },
  ]);

  expect(totals).toEqual([
    { amount: 3.3, currency: 'AUD' },
    { amount: 300, currency: 'JPY' },
  ]);
});

it('lists used currencies, most recent first', () => {
  const shouts = [createShout({ amount: 5, currency: 'NZD', date: '2027-03-05' }), createShout()];
  const ious = [createMoneyIou({ currency: 'EUR', date: '2027-03-01' })];

  expect(getUsedCurrencies({ shouts, ious })).toEqual(['NZD', 'EUR']);
});
