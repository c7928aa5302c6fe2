export const transfer = {
  progress: 'Working… %{percentage}%',
  busyMessage: 'End your trip and stop the anchor watch first.',
  willBeAdded: 'Will be added to your log',
  pickFailed: 'Couldn’t open the file',
  refusal: '%{reason} Nothing was changed.',
  chooseAnother: 'Choose another file',
};

export const exportMessages = {
  title: 'Export',
  export: 'Export %{format}',
  failed: 'Couldn’t export',
  source: 'Log',
  sources: { own: 'My log', demo: 'Demo log' },
  dataSet: 'What to export',
  format: 'Format',
  formatHints: {
    csv: 'For spreadsheets, in your units.',
    gpx: 'For chartplotters and other apps. Holds only what has a position.',
    pdf: 'A logbook to print or send.',
  },
  firstDay: 'First day',
  lastDay: 'Last day',
  anyDay: 'No limit',
  reversedRange: 'The last day is before the first.',
  matches: {
    trips: { zero: 'No trips match', one: '1 trip matches', other: '%{count} trips match' },
    catches: { zero: 'No catches match', one: '1 catch matches', other: '%{count} catches match' },
    spots: { zero: 'No spots match', one: '1 spot matches', other: '%{count} spots match' },
    maintenance: {
      zero: 'No entries match',
      one: '1 entry matches',
      other: '%{count} entries match',
    },
  },
  pdfTooLarge: 'A PDF holds up to %{max} records, catches included. Choose a shorter date range.',
  pdfOverline: 'Wakeline logbook',
  through: 'Through %{date}',
  dateRange: '%{fromDate} to %{endDate}',
  start: 'Start',
  end: 'End',
  latitude: 'Latitude',
  longitude: 'Longitude',
  durationMinutes: 'Duration (min)',
  tideStation: 'NOAA station',
  cost: 'Cost ($)',
  intervalHours: 'Due after (h)',
};

export const gpxImport = {
  title: 'Import GPX',
  action: 'Import',
  done: 'Import complete',
  failed: 'Couldn’t import this file',
  nothingNew: 'Nothing to import',
  trackPoints: 'Track points',
  leftOut: 'Left out or changed',
  findings: {
    duplicateSpots: { one: '1 duplicate spot skipped', other: '%{count} duplicate spots skipped' },
    duplicateTrips: { one: '1 duplicate trip skipped', other: '%{count} duplicate trips skipped' },
    plannedRoutes: { one: '1 planned route skipped', other: '%{count} planned routes skipped' },
    untimedTracks: {
      one: '1 track without times skipped',
      other: '%{count} tracks without times skipped',
    },
    invalidCoordinates: {
      one: '1 invalid position skipped',
      other: '%{count} invalid positions skipped',
    },
    thinnedPoints: { one: '1 track point not needed', other: '%{count} track points not needed' },
    longNames: { one: '1 name shortened', other: '%{count} names shortened' },
  },
  reasons: {
    duplicateSpots: 'The same name and position are already in your log or earlier in the file.',
    duplicateTrips: 'A trip with the same start is already in your log or earlier in the file.',
    plannedRoutes: 'Wakeline logs where you’ve been, not where you plan to go.',
    untimedTracks: 'A trip needs at least two points with different times.',
    invalidCoordinates: 'The latitude or longitude is missing or impossible.',
    thinnedPoints: 'Too close to the previous one, isolated, implausible or without a time.',
    longNames: 'The limit is 60 characters. The whole name is kept in the notes.',
  },
  errors: {
    notGpx: 'It isn’t a GPX file. Export from your chartplotter as GPX.',
    notUtf8: 'It isn’t a GPX file in UTF-8. Export it as GPX, or save it again as UTF-8.',
    truncated: 'It ends too early, so the copy may have been cut short. Copy or export it again.',
    damaged: 'Its XML is damaged at line %{line}.',
    tooLarge: 'It’s over the limit of %{max}. Export fewer tracks at a time.',
  },
};

export const backup = {
  title: 'Backup and restore',
  fileTitle: 'Backup',
  never: 'No backup yet',
  last: 'Last backup %{date}',
  intro:
    'Your log lives only on this phone. A backup is one file with every trip, catch, photo, spot and setting, and it’s how you move to a new phone.',
  keepTitle: 'Keep it somewhere else, and private',
  keepMessage: 'Anyone with the file can see your spots.',
  tripExcluded: 'The trip you’re on isn’t included until you end it.',
  create: 'Back up now',
  failed: 'Couldn’t make the backup',
  dueTitle: 'Time for a backup',
  dueMessage: 'Some of your log has gone 30 days without one.',
  dueAction: 'Back up',
  errors: {
    notBackup: 'It isn’t a Wakeline backup, or it was cut short.',
    damaged: 'The backup is damaged. Try another copy.',
    unexpectedEntry: 'It contains a file that doesn’t belong in a backup: %{path}.',
    entryTooLarge: '%{path} is over the limit of %{max} for one file in a backup.',
    tooLarge: 'A backup holds up to 4 GB and 65,535 files.',
  },
};

export const restore = {
  title: 'Restore',
  choose: 'Restore from a backup',
  summary: 'Adds what this phone doesn’t have',
  action: 'Restore',
  done: 'Backup restored',
  failed: 'Couldn’t restore this file',
  backupOf: 'Backup of %{name}',
  existing: { one: '1 record is already here', other: '%{count} records are already here' },
  existingReason: 'This phone’s version stays.',
  safeTitle: 'Nothing of yours is overwritten',
  safeMessage:
    'The backup’s boat, checklist and settings replace only what you haven’t set up on this phone.',
};
