import { assert, constantFrom, integer, property } from 'fast-check';

import { parseMoneyInput } from '@/domain/money';
import { createFormatters } from '@/i18n/formatters';

function createLocaleFormatters(languageTag, uses24HourClock = null) {
  return createFormatters({ languageTag, currencyCode: null, uses24HourClock });
}

describe('formatMoney', () => {
  it('shows no decimals for a whole JPY amount', () => {
    expect(createLocaleFormatters('en-US').formatMoney({ amount: 1500, currency: 'JPY' })).toBe(
      '¥1,500',
    );
  });

  it('keeps the stored decimals of a JPY amount', () => {
    expect(createLocaleFormatters('en-US').formatMoney({ amount: 1500.25, currency: 'JPY' })).toBe(
      '¥1,500.25',
    );
  });

  it('follows the locale', () => {
    expect(createLocaleFormatters('de-DE').formatMoney({ amount: 1250.5, currency: 'EUR' })).toBe(
      '1.250,50\u00a0€',
    );
  });
});

it('formats every amount to text that parses to the same amount', () => {
  const languageTags = constantFrom('en-AU', 'de-DE', 'fr-FR', 'en-IN', 'ar-EG', 'fa-IR');

  assert(
    property(integer({ min: 1, max: 99_999_999_999 }), languageTags, (hundredths, languageTag) => {
      const text = createLocaleFormatters(languageTag).formatAmountInput(hundredths / 100);
      expect(parseMoneyInput(text, languageTag)).toBe(hundredths / 100);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('formatDate', () => {
  const { formatDate } = createLocaleFormatters('en-AU');

  it('omits the current year', () => {
    expect(formatDate('2027-05-01', 'short', '2027-03-10')).toBe('1\u00a0May');
  });

  it('includes another year', () => {
    expect(formatDate('2026-05-01', 'short', '2027-03-10')).toBe('1\u00a0May\u00a02026');
  });
});

it('formats a time with the 24-hour clock preference', () => {
  expect(createLocaleFormatters('en-AU', true).formatTime('21:05')).toBe('21:05');
});
