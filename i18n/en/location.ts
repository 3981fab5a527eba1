export const location = {
  useCurrent: 'Use my location',
  refresh: 'Find my location again',
  locating: 'Finding your location',
  locatingHint: 'This takes up to 15 seconds',
  found: 'GPS location',
  accuracy: 'GPS, within {{metres}}\u00A0m',
  failures: {
    denied: 'Kshetra is not allowed to use your location.',
    servicesOff: 'Location is switched off on this phone.',
    noFix: 'Your location could not be found. GPS works best under open sky.',
  },
  north: 'N',
  kilometres: '{{distance}}\u00A0km',
  openInMaps: 'Open in maps',
  noApp: 'This phone has no app that can open this.',
};
