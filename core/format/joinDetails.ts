/** Joins the details that are present into one line: "7.1 km · 42 min". */
export function joinDetails(...details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
