export function buildLeaveRequest(fields = {}) {
  return {
    id: 'request-1',
    userName: 'Meena Gond',
    leaveTypeName: 'Earned leave',
    startDate: '2027-01-18',
    endDate: '2027-01-20',
    days: 3,
    reason: 'Family function',
    status: 'Pending',
    allowedActions: [],
    charges: [],
    alsoAway: [],
    alsoAwayCount: 0,
    createdAt: '2027-01-09T06:00:00.000Z',
    updatedAt: '2027-01-09T06:00:00.000Z',
    ...fields,
  };
}
