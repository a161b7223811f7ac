/** Joins the labels that are present into one line. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
