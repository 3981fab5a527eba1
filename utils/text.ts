/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/)[0] ?? fullName;
}

export function getInitials(fullName: string): string {
  const initials = fullName.split(/\s+/).map((word) => [...word][0] ?? '');
  return (initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')).toUpperCase();
}

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Groups digits the Indian way: 12,34,567.5. */
export function formatCount(count: number): string {
  return String(count).replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d\d)*\d{3}$)/g, ','));
}
