/** Joins the conditions that apply. Write an optional one as `filter.status && 'status = @status'`. */
export function joinConditions(conditions: unknown[]): string {
  return conditions.filter((condition) => typeof condition === 'string' && condition !== '').join(' AND ') || 'TRUE';
}
