import type { Money } from '@/domain/money';
import { createTextComparator } from '@/domain/sorting';
import type { Locale } from '@/services/services';

type DateStyle = keyof typeof DATE_STYLES;

const DATE_STYLES = {
  /** 21 Jan, with no-break spaces */
  short: { day: 'numeric', month: 'short' },
  /** Thu 21 Jan */
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 21 January */
  long: { day: 'numeric', month: 'long' },
  /** Thursday 21 January */
  longWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing an Intl object is slow in Hermes, so each one is created once, on first use. */
function memoizeFormat<Options, Format>(createFormat: (options: Options) => Format) {
  const formats = new Map<string, Format>();
  return (options: Options): Format => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormatters({ languageTag, uses24HourClock }: Locale) {
  // Dates and times have no time zone. Parsing and formatting both in UTC leaves them unshifted.
  const getDateFormat = memoizeFormat(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
  );
  const getNumberFormat = memoizeFormat(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  );
  const getCurrencyFormat = memoizeFormat((currency: string) => {
    const format = getNumberFormat({ style: 'currency', currency });
    return { format, fractionDigitCount: format.resolvedOptions().maximumFractionDigits ?? 0 };
  });

  return {
    compareText: createTextComparator(languageTag),

    /** Includes the year, unless `today` is given and is in the same year. */
    formatDate: (date: string, style: DateStyle = 'short', today?: string): string => {
      const year = date.slice(0, 4) === today?.slice(0, 4) ? undefined : 'numeric';
      const text = getDateFormat({ ...DATE_STYLES[style], year }).format(
        new Date(`${date}T00:00:00Z`),
      );
      return style === 'short' ? text.replaceAll(' ', '\u00a0') : text;
    },

    formatTime: (time: string): string => {
      const options: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
      if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
      return getDateFormat(options).format(new Date(`2000-01-01T${time}:00Z`));
    },

    /** Shows decimals for a currency that normally has none if the amount has them. */
    formatMoney: ({ amount, currency }: Money): string => {
      const { format, fractionDigitCount } = getCurrencyFormat(currency);
      if (Number.isInteger(amount) || fractionDigitCount >= 2) return format.format(amount);
      return getNumberFormat({ style: 'currency', currency, minimumFractionDigits: 2 }).format(
        amount,
      );
    },

    /** Returns the initial text of an amount field. */
    formatAmountInput: (amount: number): string => {
      const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
      return getNumberFormat({ useGrouping: false, minimumFractionDigits }).format(amount);
    },

    formatNumber: (value: number): string => getNumberFormat({}).format(value),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
