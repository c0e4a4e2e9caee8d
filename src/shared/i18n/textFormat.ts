import { isolateText } from './textDirection';

type TextPart = string | null | undefined | false;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: TextPart[]): string {
  return parts.flatMap((part) => (part ? isolateText(part) : [])).join(' · ');
}

/** Joins the non-empty `parts` of an accessible name. */
export function joinLabels(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
