import { router } from 'expo-router';

/** The office that a statewide official chose. Every list takes these route parameters. */
export type OfficeFilter = { officeId?: string; officeName?: string };

type ListPath = '/grievances' | '/inspections' | '/leave/approvals' | '/breakdowns' | '/verifications';

export function openList(pathname: ListPath, params: Record<string, string | undefined> = {}): void {
  router.push({ pathname, params });
}
