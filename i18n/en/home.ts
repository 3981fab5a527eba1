export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  openProfile: 'Open your profile',
  attention: 'Needs your attention',
  summaryFailed: 'Could not check what needs your attention.',
  showMore: 'Show {{hiddenCount}} more',
  shortcuts: 'Quick actions',
  modules: 'Modules',
  newCount_one: '{{count}} new',
  newCount_other: '{{count}} new',
  noModulesTitle: 'Nothing here for your role',
};
