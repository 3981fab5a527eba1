export const audit = {
  title: 'Audit log',
  hint: 'Who changed what, and when',
  action: 'Event',
  allActions: 'All events',
  person: 'Person',
  everyone: 'Everyone',
  untilToday: 'Latest',
  untilDate: 'Up to {{date}}',
  byActor: 'By {{name}}',
  unknownLogin: 'Unknown employee code',
  reordered: 'Order changed',
  passCount_one: '{{count}} pass',
  passCount_other: '{{count}} passes',
  kinds: {
    grievances: 'Grievances',
    inspections: 'Inspections',
    breakdowns: 'Breakdowns',
    verifications: 'Verifications',
    offices: 'Offices',
    checkposts: 'Checkposts',
    vehicles: 'Vehicles',
    users: 'Users',
    holidays: 'Holidays',
    'leave-balances': 'Leave balances',
    passes: 'Transit passes',
  },
};

export const auditActions = {
  auth: {
    signedIn: 'Signed in',
    signInFailed: 'Sign-in failed',
    passwordChanged: 'Password changed',
    passwordReset: 'Password reset',
    accountCreated: 'Login created',
  },
  user: {
    created: 'User added',
    updated: 'User changed',
  },
  office: {
    created: 'Office added',
    updated: 'Office changed',
    passwordsIssued: 'Temporary passwords issued',
  },
  import: {
    completed: 'File imported',
    interrupted: 'Import interrupted',
  },
  export: {
    created: 'Records exported',
  },
  leave: {
    approved: 'Leave approved',
    rejected: 'Leave rejected',
    revoked: 'Leave revoked',
  },
  leaveBalance: {
    updated: 'Leave balance changed',
  },
  leaveType: {
    created: 'Leave type added',
    updated: 'Leave type changed',
  },
  holiday: {
    created: 'Holiday added',
    updated: 'Holiday changed',
  },
  checkpost: {
    created: 'Checkpost added',
    updated: 'Checkpost changed',
  },
  apiKey: {
    created: 'API key created',
    updated: 'API key changed',
    revoked: 'API key revoked',
  },
  passes: {
    received: 'Passes received',
  },
  verification: {
    reviewed: 'Verification reviewed',
  },
  vehicle: {
    created: 'Vehicle added',
    updated: 'Vehicle changed',
    released: 'Vehicle back from repair',
  },
  breakdown: {
    reported: 'Breakdown reported',
    acknowledged: 'Breakdown acknowledged',
    dispatched: 'Help dispatched',
    resolved: 'Breakdown resolved',
    closed: 'Breakdown closed',
    withdrawn: 'Breakdown withdrawn',
  },
  inspection: {
    scheduled: 'Inspection scheduled',
    reassigned: 'Inspection handed over',
    completed: 'Inspection completed',
    cancelled: 'Inspection cancelled',
  },
  checklistTemplate: {
    updated: 'Checklist changed',
  },
};
