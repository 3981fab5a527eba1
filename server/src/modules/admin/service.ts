import type { RequestContext } from '../../context.ts';
import { getCurrentYear } from '../../time-zone.ts';
import { listStatewideOfficialIds } from '../users/official-queries.ts';
import { hasIncompleteUser } from '../users/queries.ts';
import { countActiveRecords, hasTransitPass } from './queries.ts';
import { SETUP_STEPS, type AdminOverview, type SetupStep } from './schemas.ts';

/** A step is derived from the data, so it reopens when needed: `holidays` does every January. */
export function getAdminOverview(context: RequestContext): AdminOverview {
  const { database } = context;
  const counts = countActiveRecords(database, getCurrentYear(context));
  // `create-admin` makes the first office and the first user.
  const hasStaff = counts.users > 1;
  const isDoneByStep: Record<SetupStep, boolean> = {
    offices: counts.offices > 1 || hasStaff,
    checkposts: counts.checkposts > 0,
    vehicles: counts.vehicles > 0,
    users: hasStaff,
    statewideOfficial: listStatewideOfficialIds(database).length > 0,
    approvers: hasStaff && !hasIncompleteUser(database, 'approver'),
    passwords: hasStaff && !hasIncompleteUser(database, 'password'),
    leaveTypes: counts.leaveTypes > 0,
    holidays: counts.holidays > 0,
    passes: counts.apiKeys > 0 || hasTransitPass(database),
  };
  return { counts, setupSteps: SETUP_STEPS.map((name) => ({ name, isDone: isDoneByStep[name] })) };
}
