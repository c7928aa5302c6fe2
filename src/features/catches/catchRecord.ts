import type { catches } from '../../db/schema/catches';
import type { Position } from '../../lib/geo';

export type Catch = Omit<typeof catches.$inferSelect, 'searchText'>;
export type ContextPart = Catch['editedParts'][number];

export const NO_TIDE = {
  tideStationId: null,
  tideHeightM: null,
  tideTrend: null,
  isTideEstimated: false,
} satisfies Partial<Catch>;

export function toTimeColumns(caughtAtMs: number): Pick<Catch, 'caughtAtMs' | 'localHour'> {
  return { caughtAtMs, localHour: new Date(caughtAtMs).getHours() };
}

export function toPositionColumns(position: Position | null): Pick<Catch, 'lat' | 'lon'> {
  return { lat: position?.lat ?? null, lon: position?.lon ?? null };
}

export function getCatchPosition({ lat, lon }: Pick<Catch, 'lat' | 'lon'>): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function createEmptyCatch(id: string, caughtAtMs: number): Catch {
  return {
    id,
    tripId: null,
    waypointId: null,
    species: '',
    suggestedSpecies: [],
    photoPath: null,
    lengthM: null,
    weightKg: null,
    isReleased: false,
    notes: '',
    editedParts: [],
    isDemo: false,
    ...toTimeColumns(caughtAtMs),
    ...toPositionColumns(null),
    ...NO_TIDE,
  };
}
