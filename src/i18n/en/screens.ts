export const firstRun = {
  tagline: 'Trips, tides and catches.\nNo signal or account needed.',
  distanceAndSpeed: 'Distance and speed',
  unitPairs: { nm: 'nm · knots', mi: 'mi · mph', km: 'km · km/h' },
  locationTitle: 'Why Wakeline asks for location',
  locationMessage:
    'To draw your route, tag catches and watch your anchor, even with the screen off. Your log stays on this phone.',
  startEmpty: 'Start empty',
};

export const today = { openMap: 'Open map' };

export const logbook = {
  sections: { trips: 'Trips', catches: 'Catches', spots: 'Spots' },
  goToToday: 'Go to Today',
  noMatchesTitle: 'No matches',
  noMatchesMessage: 'Nothing here matches “%{query}”. Try fewer words.',
};

export const boat = { settingsSummary: 'Units and appearance' };

export const settings = {
  title: 'Settings',
  units: 'Units',
  distance: 'Distance',
  speed: 'Speed',
  length: 'Length',
  lengthHints: {
    ft: 'Fish in inches and pounds, fuel in US gallons.',
    m: 'Fish in centimeters and kilograms, fuel in liters.',
  },
  appearance: 'Appearance',
  appearances: {
    system: { name: 'Automatic', description: 'Follows your phone' },
    light: { name: 'Light', description: 'For daytime' },
    dark: { name: 'Dark', description: 'For dawn and dusk' },
    night: { name: 'Night', description: 'Red, to keep your night vision' },
    highContrast: { name: 'High contrast', description: 'For glare and direct sun' },
  },
  saveFailed: 'Couldn’t save your settings',
  resetTitle: 'Your settings were reset',
  resetReason: 'They couldn’t be read. Your log is unchanged; check your units in Settings.',
};
