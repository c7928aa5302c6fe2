export const common = {
  allow: 'Allow',
  appName: 'Wakeline',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  deleteTitle: 'Delete “%{name}”?',
  dismiss: 'Dismiss',
  edit: 'Edit',
  loading: 'Loading',
  name: 'Name',
  notes: 'Notes',
  notForNavigation: 'Not for navigation. Carry official charts.',
  openSettings: 'Open settings',
  optional: 'Optional',
  remove: 'Remove',
  retry: 'Retry',
  saved: 'Saved',
  undo: 'Undo',
};

export const tabs = {
  Today: 'Today',
  Map: 'Map',
  Tides: 'Tides',
  Logbook: 'Logbook',
  Boat: 'Boat',
};

export const errors = {
  crashTitle: 'This screen stopped working',
  crashMessage: 'Your log is safe, and recording continues. Reason: %{reason}',
  startupTitle: 'Couldn’t open your log',
  startupMessage: 'Nothing has been deleted. Reason: %{reason}',
  missingTitle: 'No longer in your log',
  missingMessage: 'This entry has been deleted.',
  newerSchema: 'It was saved by a newer version of Wakeline. Update the app to open it.',
  openLink: 'Couldn’t open the link',
  openSettings: 'Couldn’t open your phone’s settings',
  read: 'Couldn’t read your log',
  storageFull: 'This phone is out of storage. Free up some space, then retry.',
  unexpected: 'Something went wrong',
};

export const forms = {
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered here hasn’t been saved.',
  keepEditing: 'Keep editing',
  nameRequired: 'Enter a name.',
  nameTooLong: 'Use %{max} characters or fewer.',
  position: 'Position',
  positionHint:
    'Type or paste it: 41° 26.46′ N, 71° 21.78′ W, or 41.441, -71.363. Seconds work too.',
  positionPlaceholder: 'Latitude, longitude',
  positionErrors: {
    unreadable: 'Enter a latitude and a longitude, such as 41 26.46 N, 71 21.78 W.',
    latitudeRange: 'Latitude can’t be more than 90°. It comes before the longitude.',
    longitudeRange: 'Longitude can’t be more than 180°.',
    minutesRange: 'Minutes and seconds must be less than 60.',
  },
  useCurrentPosition: 'Use current position',
};

export const instruments = {
  averageSpeed: 'Average speed',
  bearing: 'Bearing',
  distance: 'Distance',
  duration: 'Duration',
  heading: 'Heading',
  maxSpeed: 'Max speed',
  speed: 'Speed',
  time: 'Time',
};

export const time = {
  am: 'AM',
  pm: 'PM',
  noon: 'Noon',
  today: 'Today',
  justNow: 'just now',
  minutesAgo: '%{count} min ago',
  hoursAgo: '%{count} h ago',
  daysAgo: { one: '1 day ago', other: '%{count} days ago' },
  hourUnit: 'h',
  minuteUnit: 'min',
  secondUnit: 's',
  hoursAndMinutes: '%{hours} h %{minutes} min',
};

export const units = {
  symbols: { nm: 'nm', mi: 'mi', km: 'km', kn: 'kn', mph: 'mph', kmh: 'km/h', ft: 'ft', m: 'm' },
  names: {
    nm: 'Nautical miles',
    mi: 'Miles',
    km: 'Kilometers',
    kn: 'Knots',
    mph: 'mph',
    kmh: 'km/h',
    ft: 'Feet',
    m: 'Meters',
  },
  trueNorth: 'T',
};
