export const profile = {
  roles: 'Roles',
  office: 'Office',
  scope: 'Scope',
  checkpost: 'Checkpost',
  vehicle: 'Vehicle',
  approver: 'Leave approver',
  sync: 'Sync status',
  online: 'Online',
  offline: 'Offline',
  settings: 'Settings',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  signOutTitle: 'Sign out?',
  signOutMessage: 'You will need your password and a connection to sign in again.',
  unsentWarning_one:
    '{{count}} item has not been sent. It stays on this phone and is sent when you sign in here again.',
  unsentWarning_other:
    '{{count}} items have not been sent. They stay on this phone and are sent when you sign in here again.',
};
