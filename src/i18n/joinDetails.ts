/** The no-break space keeps the dot from starting a line. */
export const DETAIL_SEPARATOR = '\u00a0· ';

/** Joins the non-empty parts of a metadata line with a middle dot. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
