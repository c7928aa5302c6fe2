import { formatDate } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import { toSearchText } from '../../lib/searchText';

export function getDefaultTripName(startedAtMs: number): string {
  const hour = new Date(startedAtMs).getHours();
  if (hour < 4 || hour >= 21) return t('trips.defaultNames.night');
  if (hour < 12) return t('trips.defaultNames.morning');
  return t(hour < 17 ? 'trips.defaultNames.afternoon' : 'trips.defaultNames.evening');
}

export function getTripSearchText(trip: {
  name: string;
  notes: string;
  startedAtMs: number;
}): string {
  return toSearchText(trip.name, trip.notes, formatDate(trip.startedAtMs, 'monthAndYear'));
}
