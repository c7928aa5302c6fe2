export const firstRun = {
  tagline: 'Trips, tides and catches.\nNo signal or account needed.',
  distanceAndSpeed: 'Distance and speed',
  unitPairs: { nm: 'nm · knots', mi: 'mi · mph', km: 'km · km/h' },
  locationTitle: 'Why Wakeline asks for location',
  locationMessage:
    'To draw your route, tag catches and watch your anchor, even with the screen off. Your log stays on this phone.',
  startEmpty: 'Start empty',
  tryDemo: 'Try demo',
};

export const today = { openMap: 'Open map' };

export const logbook = {
  sections: { trips: 'Trips', catches: 'Catches', spots: 'Spots', maintenance: 'Maintenance' },
  goToToday: 'Go to Today',
  noMatchesTitle: 'No matches',
  noMatchesMessage: 'Nothing here matches “%{query}”. Try fewer words.',
};

export const demo = {
  title: 'Demo mode',
  description: 'A sample log in Newport. Your own records stay as they are.',
  banner: 'Demo: a sample log in Newport',
  exit: 'Exit demo',
  switching: 'One moment…',
  switchFailed: 'Couldn’t switch demo mode',
  play: 'Sample trip',
  playFailed: 'Couldn’t start the sample trip',
  simulated: 'Simulated',
};

export const about = {
  title: 'About',
  summary: 'Version, privacy and credits',
  version: 'Version %{version}',
  navigation: {
    title: 'Not for navigation',
    text: 'The map isn’t a nautical chart, tides are predictions, and a phone can lose GPS or power. Carry official charts and keep a proper watch.',
  },
  stays: {
    title: 'What never leaves this phone',
    text: 'Your trips, spots, catches, photos and boat, unless you share an export or a backup yourself. There is no account, analytics or tracking, and your log is left out of the phone’s cloud backup.',
  },
  leaves: {
    title: 'What does',
    text: 'NOAA sees which tide stations you open, and Mapbox sees which map areas you view or download, each with your IP address. On Android, positions come from Google Play services.',
  },
  credits: {
    title: 'Credits',
    text: 'Tides from NOAA CO-OPS, with estimates by Neaps. Maps © Mapbox and © OpenStreetMap contributors, drawn by MapLibre. Sun and moon by SunCalc. Photo suggestions build on Google’s MobileNetV2, by way of NSFWJS. Inter by Rasmus Andersson. Material Design Icons by Pictogrammers.',
  },
};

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
  yourData: 'Your data',
  erase: 'Erase all data',
  eraseTitle: 'Erase all data?',
  eraseMessage:
    'Every trip, catch, photo, spot, reminder, offline map and setting on this phone will be gone for good. Recording and the anchor watch stop.',
  eraseConfirm: 'Erase everything',
  eraseFailed: 'Couldn’t finish erasing',
  saveFailed: 'Couldn’t save your settings',
  resetTitle: 'Your settings were reset',
  resetReason: 'They couldn’t be read. Your log is unchanged; check your units in Settings.',
};
