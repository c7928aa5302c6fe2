export const location = {
  accuracy: 'GPS ±%{accuracy}',
  accessFailed: 'Couldn’t check location access',
  requestFailed: 'Couldn’t ask for location access',
  taskFailed: 'Couldn’t switch background GPS',
  watcherFailed: 'Couldn’t start the GPS',
  noPosition: 'No GPS position yet',
  waitingForFix: 'Waiting for a good GPS fix',
  serviceTitle: 'Wakeline is using the GPS',
  serviceBody: 'Recording your trip or watching your anchor.',
  chip: 'GPS %{status}',
  status: {
    ready: 'Ready',
    searching: 'Searching',
    denied: 'Denied',
    undetermined: 'Not set up',
    servicesOff: 'Off',
    approximate: 'Approximate',
  },
  problems: {
    undetermined: {
      title: 'Wakeline needs your location',
      message: 'Allow it to record trips and mark spots.',
    },
    denied: {
      title: 'Location access is denied',
      message: 'Allow it to record trips and mark spots.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn them on to record trips and mark spots.',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate position can be a mile out.',
    },
  },
};

export const map = {
  center: 'Center',
  centerOnBoat: 'Center on boat',
  noTileProvider: 'This build has no base map',
  tilesFailed: 'Couldn’t load part of the map',
  overlaysStillWork: 'Your route and spots still show.',
  tripStart: 'Start of trip',
  yourPosition: 'Your position',
};
