import { ProblemError } from '../../http/problems.ts';

/** For each action on a record: who may take it, and in which of the record's statuses. */
export type ActionRules<Action extends string, Party, Status> = Record<
  Action,
  { parties: Party[]; fromStatuses: Status[] }
>;

function isPartyAllowed<Party>(rule: { parties: Party[] }, callerParties: Party[]): boolean {
  return callerParties.some((party) => rule.parties.includes(party));
}

/** Returns the actions that `rules` allow in `status` to a caller who is each of `callerParties`. */
export function listRuleActions<Action extends string, Party, Status>(
  rules: ActionRules<Action, Party, Status>,
  callerParties: Party[],
  status: Status,
): Action[] {
  return (Object.keys(rules) as Action[]).filter(
    (action) => rules[action].fromStatuses.includes(status) && isPartyAllowed(rules[action], callerParties),
  );
}

/** Throws FORBIDDEN for the wrong party, and otherwise INVALID_STATE for the wrong status. */
export function assertRuleAllows<Action extends string, Party, Status>(
  rules: ActionRules<Action, Party, Status>,
  action: Action,
  callerParties: Party[],
  { id, status }: { id: string; status: Status },
): void {
  if (!isPartyAllowed(rules[action], callerParties)) {
    throw new ProblemError('FORBIDDEN', `The caller may not take the action ${action} on record ${id}.`);
  }
  if (!rules[action].fromStatuses.includes(status)) {
    throw new ProblemError('INVALID_STATE', `The action ${action} does not apply to record ${id} in status ${status}.`);
  }
}
