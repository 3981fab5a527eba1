/** Who may take an action on a record, and in which of its statuses. */
export interface ActionRule<Party, Status> {
  parties: Party[];
  fromStatuses: Status[];
}

export type RuleViolation = 'FORBIDDEN' | 'INVALID_STATE';

/** Returns the problem code for a caller who is each of `callerParties`, or undefined if `rule` allows the action. */
export function findRuleViolation<Party, Status>(
  rule: ActionRule<Party, Status>,
  callerParties: Party[],
  status: Status,
): RuleViolation | undefined {
  if (!callerParties.some((party) => rule.parties.includes(party))) return 'FORBIDDEN';
  return rule.fromStatuses.includes(status) ? undefined : 'INVALID_STATE';
}
