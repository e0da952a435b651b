import { z } from 'zod';

import type { AppData } from './appData';
import { parseDecimalInput } from './decimalInput';
import { amountSchema } from './schemas/fields';
import { sortNewestFirst } from './sorting';
import { type ValidationErrorCode, withErrorCode } from './validation';

export interface Money {
  amount: number;
  currency: string;
}

export const FALLBACK_CURRENCY = 'USD';

/** Adds in integer hundredths, so the result has no floating-point error. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((hundredths, amount) => hundredths + Math.round(amount * 100), 0) / 100;
}

export function subtractAmount(minuend: number, subtrahend: number): number {
  return sumAmounts([minuend, -subtrahend]);
}

/** Returns one total per currency, in order of first occurrence. */
export function sumByCurrency(values: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { amount, currency } of values) {
    totals.set(currency, sumAmounts([totals.get(currency) ?? 0, amount]));
  }
  return Array.from(totals, ([currency, amount]) => ({ amount, currency }));
}

/** Returns the amount that `text` denotes, or null if it is malformed, ambiguous or out of range. */
export function parseMoneyInput(text: string, languageTag: string): number | null {
  return amountSchema.safeParse(parseDecimalInput(text, languageTag)).data ?? null;
}

function getAmountErrorCode(text: string, languageTag: string): ValidationErrorCode {
  const value = parseDecimalInput(text, languageTag);
  if (text === '' || text.startsWith('-') || value === 0) return 'amountNotPositive';
  if (value !== null) return 'amountTooLarge';
  return /^[\d\s.,]*[.,]\d{3,}$/.test(text) ? 'amountTooPrecise' : 'amountInvalid';
}

/** Returns a schema that converts the text of an amount field to a number. */
export function createAmountInputSchema(languageTag: string) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const amount = parseMoneyInput(text, languageTag);
      if (amount === null) {
        context.addIssue({
          code: 'custom',
          ...withErrorCode(getAmountErrorCode(text, languageTag)),
        });
      }
      return amount;
    })
    .pipe(z.number());
}

/** Returns the currencies of all shouts and IOUs, most recently used first. */
export function getUsedCurrencies({ shouts, ious }: Pick<AppData, 'shouts' | 'ious'>): string[] {
  const latestDates = new Map<string, string>();
  for (const { currency, date } of [...shouts, ...ious]) {
    if (currency === null || date < (latestDates.get(currency) ?? '')) continue;
    // Reinsertion moves the key to the end, so the later record wins a tie on date.
    latestDates.delete(currency);
    latestDates.set(currency, date);
  }
  return sortNewestFirst([...latestDates], ([, date]) => date).map(([currency]) => currency);
}

/** Sorts `values`, which has one value per currency, by code, with `preferredCurrency` first. */
export function sortByCurrency<T extends Money>(
  values: readonly T[],
  preferredCurrency: string,
): T[] {
  const preferredValues = values.filter((value) => value.currency === preferredCurrency);
  const otherValues = values
    .filter((value) => value.currency !== preferredCurrency)
    .sort((first, second) => (first.currency < second.currency ? -1 : 1));
  return [...preferredValues, ...otherValues];
}
