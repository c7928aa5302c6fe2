import { anchorWatches } from './schema/anchor';
import { boats, maintenanceEntries } from './schema/boats';
import { catches } from './schema/catches';
import { checklistCategories, checklistItems } from './schema/checklist';
import {
  favouriteStations,
  tideCaches,
  tidePredictions,
  tideReminders,
  tideStations,
} from './schema/tides';
import { trackPoints, tripRoutes, trips } from './schema/trips';
import { waypoints } from './schema/waypoints';

/** Each table comes before the tables that it references. */
export const ALL_TABLES = [
  anchorWatches,
  catches,
  waypoints,
  trackPoints,
  tripRoutes,
  trips,
  maintenanceEntries,
  boats,
  checklistItems,
  checklistCategories,
  tideReminders,
  favouriteStations,
  tidePredictions,
  tideCaches,
  tideStations,
];
