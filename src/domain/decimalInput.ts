const DECIMAL_PATTERN = /^(.*?)(?:[.,٫](\d{1,2}))?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}( \d{3})+$/;
const FULL_WIDTH_OR_SPACE_PATTERN = /[\uff01-\uff5e\s]/g;

const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(languageTag: string): Intl.NumberFormat {
  const numberFormat = numberFormats.get(languageTag) ?? new Intl.NumberFormat(languageTag);
  numberFormats.set(languageTag, numberFormat);
  return numberFormat;
}

/** Converts the locale's digits, full-width forms, no-break spaces and apostrophes to ASCII. */
function convertToAscii(text: string, numberFormat: Intl.NumberFormat): string {
  let asciiText = text
    .replace(FULL_WIDTH_OR_SPACE_PATTERN, (character) => character.normalize('NFKC'))
    .replaceAll('’', "'");
  for (let digit = 0; digit <= 9; digit += 1) {
    asciiText = asciiText.replaceAll(numberFormat.format(digit), String(digit));
  }
  return asciiText;
}

/** Accepts groups of three digits, or the locale's own group sizes, as in 1,25,000 for en-IN. */
function hasValidGrouping(
  integerText: string,
  digits: string,
  numberFormat: Intl.NumberFormat,
): boolean {
  const formatInteger = (value: number) => convertToAscii(numberFormat.format(value), numberFormat);
  const separator = /\D/.exec(formatInteger(1_000_000))?.[0] ?? ' ';
  const spacedText = integerText.replaceAll(separator, ' ');
  return (
    THOUSANDS_PATTERN.test(spacedText) ||
    spacedText === formatInteger(Number(digits)).replaceAll(separator, ' ')
  );
}

/**
 * Parses an unsigned number with at most two decimals. A final `.` or `,` before one or two digits
 * is the decimal mark in every locale. Returns null for any other syntax.
 */
export function parseDecimalInput(text: string, languageTag: string): number | null {
  const numberFormat = getNumberFormat(languageTag);
  const asciiText = convertToAscii(text, numberFormat).trim();
  const [, integerText = '', fractionDigits = ''] = DECIMAL_PATTERN.exec(asciiText) ?? [];
  if (integerText === '' && fractionDigits === '') return null;

  const digits = integerText.replace(/\D/g, '');
  if (digits !== integerText && !hasValidGrouping(integerText, digits, numberFormat)) return null;
  return Number(`${digits}.${fractionDigits}`);
}
