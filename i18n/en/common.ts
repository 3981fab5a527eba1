export const common = {
  all: 'All',
  allOffices: 'All offices',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  chooseDate: 'Choose a date',
  chooseOne: 'Choose one option',
  clearDate: 'Clear date',
  clearSearch: 'Clear search',
  close: 'Close',
  districtOffice: '{{district}} office',
  done: 'Done',
  filter: 'Filter',
  goBack: 'Go back',
  hidePassword: 'Hide password',
  nameAndYou: '{{name}} (you)',
  newestFirst: 'Newest first',
  none: 'None',
  openSettings: 'Open settings',
  required: 'Required',
  retry: 'Try again',
  searchPeople: 'Search name or code',
  send: 'Send',
  showPassword: 'Show password',
  today: 'Today',
  version: 'Version {{version}}',
  you: 'You',
};

export const states = {
  loading: 'Loading',
  lastUpdated: 'Last updated {{time}}',
  refreshFailed: 'Could not refresh. Last updated {{time}}',
  loadMoreFailed: 'Could not load more. Try again',
  offlineTitle: 'You are offline',
  offlineMessage: 'Showing what is saved on this phone.',
  notCachedTitle: 'No connection',
  notCachedMessage: 'This is not on your phone yet. It will load when the signal returns.',
  errorTitle: 'Could not load this',
  noAccessMessage: 'Ask your administrator if you need it for your work.',
  notFoundTitle: 'Page not found',
  notFoundMessage: 'The link may be wrong. Go back and open it from its list.',
  noMatchesTitle: 'Nothing matches',
  noMatchesMessage: 'Try another word or a different filter.',
};

export const recovery = {
  storageTitle: 'Could not open your saved work',
  storageMessage: 'Nothing has been deleted. Free some space on the phone, then try again.',
  renderTitle: 'Something went wrong',
  renderMessage: 'Your drafts and unsent items are safe on this phone.',
};

export const tabs = {
  home: 'Home',
  updates: 'Updates',
  profile: 'Profile',
};

export const roles = {
  employee: 'Employee',
  driver: 'Driver',
  official: 'Official',
  checkpost: 'Checkpost operator',
  admin: 'Administrator',
};

export const drafts = {
  restored: 'Your draft was restored',
  discard: 'Start over',
  discardTitle: 'Delete this draft?',
  discardMessage: 'What you entered in this form will be cleared.',
};

export const photos = {
  label: 'Photos (optional)',
  count: '{{photoCount}} of {{limit}}',
  add: 'Add photo',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  remove: 'Remove photo {{position}}',
  position: 'Photo {{position}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  denied: 'Kshetra is not allowed to use the camera. You can continue without photos.',
  failed: 'That photo could not be added. Try another, or continue without it.',
  loadFailed: 'Could not load this photo. Check your signal and open it again.',
  waitingCount_one: '{{count}} photo waiting to upload',
  waitingCount_other: '{{count}} photos waiting to upload',
};
