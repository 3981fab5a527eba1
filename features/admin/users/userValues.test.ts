import { toggleRole } from './roles';
import { toUserFields, toUserValues } from './userValues';

it('preselects the employee role for a new user', () => {
  expect(toUserValues(undefined).roles).toEqual(['employee']);
});

it.each(['checkpost', 'admin'] as const)('adds the official role with %s', (role) => {
  expect(toggleRole(['employee'], role)).toEqual(['employee', 'official', role]);
});

it('lets the preselected official role be removed', () => {
  expect(toggleRole(['official', 'checkpost'], 'official')).toEqual(['checkpost']);
});

it('clears the values of roles that are not selected', () => {
  const values = { ...toUserValues(undefined), hasStatewideScope: true, vehicleId: 'vehicle', approverId: 'approver' };

  expect(toUserFields(values)).toMatchObject({ hasStatewideScope: false, vehicleId: null, approverId: 'approver' });
});
