export const notifications = {
  markAllRead: 'Mark all read',
  unread: 'Unread',
  earlier: 'Earlier',
  emptyTitle: 'No updates yet',
  allReadTitle: 'You have read everything',
  emptyMessage: 'Changes that concern you appear here as they happen.',
  unknownTitle: 'New update',
  unknownMessage: 'Update the app to read this.',
  modules: {
    grievances: 'Grievances',
    leave: 'Leave',
    approvals: 'Approvals',
    fleet: 'Fleet',
    inspections: 'Inspections',
    etp: 'eTP',
  },
};
