import {
  getBearingDeg,
  getDistanceM,
  type LonLat,
  movePosition,
  type Position,
  toPosition,
} from '../../src/lib/geo';
import type { LocationFix } from '../../src/services/location';

const DOCK: LonLat = [-71.3215, 41.4835];
const OUTBOUND_ROUTE: LonLat[] = [
  DOCK,
  [-71.327, 41.4815],
  [-71.334, 41.4835],
  [-71.342, 41.4835],
  [-71.349, 41.476],
  [-71.358, 41.47],
  [-71.367, 41.4635],
  [-71.3705, 41.456],
  [-71.368, 41.447],
];
const ROUND_TRIP = [...OUTBOUND_ROUTE, ...OUTBOUND_ROUTE.slice(1, -1).reverse()];

const CRUISE_SPEED_MS = 9;
const ACCELERATION_MS2 = 0.25;
const MAX_TURN_DEG = 8;
const ARRIVAL_RADIUS_M = 70;
const DRAG_SPEED_MS = 3;
const DRAG_BEARING_DEG = 250;
const SWING_RADIUS_M = 4;

export interface Boat {
  mode: 'moored' | 'underway' | 'dragging';
  position: Position;
  speedMs: number;
  headingDeg: number;
  waypointIndex: number;
}

export const DOCKED_BOAT: Boat = {
  mode: 'moored',
  position: toPosition(DOCK),
  speedMs: 0,
  headingDeg: 244,
  waypointIndex: 1,
};

function followRoute(boat: Boat): Boat {
  const waypoint = toPosition(ROUND_TRIP[boat.waypointIndex % ROUND_TRIP.length] ?? DOCK);
  const turnDeg = ((getBearingDeg(boat.position, waypoint) - boat.headingDeg + 540) % 360) - 180;
  const hasArrived = getDistanceM(boat.position, waypoint) < ARRIVAL_RADIUS_M;
  return {
    ...boat,
    speedMs: Math.min(CRUISE_SPEED_MS, boat.speedMs + ACCELERATION_MS2),
    headingDeg:
      (boat.headingDeg + Math.max(-MAX_TURN_DEG, Math.min(MAX_TURN_DEG, turnDeg)) + 360) % 360,
    waypointIndex: boat.waypointIndex + (hasArrived ? 1 : 0),
  };
}

/** Advances the boat by one second. */
export function advanceBoat(boat: Boat): Boat {
  if (boat.mode === 'moored') return { ...boat, speedMs: 0 };
  const steeredBoat =
    boat.mode === 'underway'
      ? followRoute(boat)
      : { ...boat, speedMs: DRAG_SPEED_MS, headingDeg: DRAG_BEARING_DEG };
  return {
    ...steeredBoat,
    position: movePosition(boat.position, steeredBoat.speedMs, steeredBoat.headingDeg),
  };
}

export function getBoatFix(
  { mode, position, speedMs, headingDeg }: Boat,
  timestampMs: number,
): LocationFix {
  const phase = timestampMs / 20_000;
  const swingM = mode === 'moored' ? SWING_RADIUS_M * Math.sin(phase * 1.7) : 0;
  return {
    ...movePosition(position, swingM, 120 + 60 * Math.sin(phase)),
    timestampMs,
    accuracyM: 4,
    speedMs,
    headingDeg,
  };
}
