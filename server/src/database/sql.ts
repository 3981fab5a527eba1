/** Joins the conditions that apply. Write an optional one as `filter.status && 'status = @status'`. */
export function joinConditions(conditions: unknown[]): string {
  return conditions.filter((condition) => typeof condition === 'string' && condition !== '').join(' AND ') || 'TRUE';
}

/** Quotes user text as one FTS5 phrase, so that its punctuation is not query syntax. */
export function toSearchPhrase(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** A trigram index matches nothing for text shorter than three code points. */
export function canUseTrigramIndex(text: string): boolean {
  return [...text].length >= 3;
}
