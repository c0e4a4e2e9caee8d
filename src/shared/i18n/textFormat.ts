export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessible name. */
export function joinLabels(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
