import type { SpotCategory } from './spotCategories';
import type { Spot } from './spotRepository';
import { formatDate, formatTime } from '../../i18n/formatTime';
import { t } from '../../i18n/translate';
import type { Position } from '../../lib/geo';
import { useServices } from '../../services/services';
import { useTripRecorder } from '../trips/recording/tripRecorder';

/** What the spot form edits. A new spot has no position when there is no fix. */
export interface SpotDraft extends Omit<Spot, 'lat' | 'lon'> {
  position: Position | null;
  isNew: boolean;
}

export function toSpotDraft({ lat, lon, ...fields }: Spot): SpotDraft {
  return { ...fields, position: { lat, lon }, isNew: false };
}

/** Returns a function that drafts a spot, named for the time and linked to the unfinished trip. */
export function useCreateSpotDraft(): (
  position: Position | null,
  category?: SpotCategory,
) => SpotDraft {
  const { system } = useServices();
  const recorder = useTripRecorder();
  return (position, category = 'spot') => {
    const { trip } = recorder.getState();
    const createdAtMs = Date.now();
    return {
      id: system.createUuid(),
      tripId: trip?.id ?? null,
      category,
      name: t('spots.defaultName', {
        category: t(category === 'other' ? 'spots.waypoint' : `spots.categories.${category}`),
        date: formatDate(createdAtMs, 'monthAndDay'),
        time: formatTime(createdAtMs).text,
      }),
      notes: '',
      position,
      createdAtMs,
      isDemo: trip?.isDemo ?? false,
      isNew: true,
    };
  };
}
