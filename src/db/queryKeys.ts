// The first element of each query key. A write invalidates the keys of the data that it changes.

/** Covers the boat and its maintenance, which depend on each other through the hour meter. */
export const BOAT_KEY = 'boat';
export const CATCHES_KEY = 'catches';
export const CHECKLIST_KEY = 'checklist';
/** Covers the favourite stations and their reminders. */
export const FAVOURITES_KEY = 'favourites';
export const SPOTS_KEY = 'spots';
export const STATIONS_KEY = 'stations';
export const TIDES_KEY = 'tides';
export const TRIPS_KEY = 'trips';
