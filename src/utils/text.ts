/** Formats "1 word" or "3 words". Hermes has no Intl.PluralRules. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The API's length limits count Unicode code points, not UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
