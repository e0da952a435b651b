import { data as currencyRecords } from 'currency-codes';

import { matchesQuery } from './textFolding';

interface Currency {
  code: string;
  name: string;
}

/**
 * Returns the ISO 4217 currencies whose code, name or country contains `query`. An exact code comes
 * first, then `preferredCodes` in their order, then the rest by code.
 */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const rankedCodes = [query.trim().toUpperCase(), ...preferredCodes];
  const getRank = (code: string) =>
    rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;

  return currencyRecords
    .filter(({ code, currency, countries }) =>
      [code, currency, ...countries].some((text) => matchesQuery(text, query)),
    )
    .map(({ code, currency }) => ({ code, name: currency }))
    .sort((first, second) => getRank(first.code) - getRank(second.code));
}
