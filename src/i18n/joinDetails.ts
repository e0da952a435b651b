/** Joins the non-empty parts of a metadata line with a middle dot. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
