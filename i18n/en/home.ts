export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  openProfile: 'Open your profile',
  attention: 'Needs your attention',
  modules: 'Modules',
  newCount_one: '{{count}} new',
  newCount_other: '{{count}} new',
  noModulesTitle: 'Nothing here for your role',
};
