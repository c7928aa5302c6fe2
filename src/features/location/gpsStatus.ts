import { isFixFresh } from './fixRules';
import type { LocationAccess, LocationFix } from '../../services/location';

const MAX_READY_ACCURACY_M = 20;
const MIN_COURSE_SPEED_MS = 0.5;

export type AccessProblem = 'undetermined' | 'denied' | 'servicesOff' | 'approximate';
export type GpsStatus = 'ready' | 'searching' | AccessProblem;

export function getAccessProblem(access: LocationAccess | null): AccessProblem | null {
  if (access === null) return null;
  // Checked first: with services off, iOS also reports the permission as denied.
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.permission !== 'granted') return access.permission;
  return access.isPrecise ? null : 'approximate';
}

export function getGpsStatus(
  access: LocationAccess | null,
  fix: LocationFix | null,
  nowMs: number,
): GpsStatus {
  const isReady = fix !== null && isFixFresh(fix, nowMs) && fix.accuracyM <= MAX_READY_ACCURACY_M;
  return getAccessProblem(access) ?? (isReady ? 'ready' : 'searching');
}

/** Returns the course over ground, or null at rest, where it is noise. */
export function getCourseDeg(fix: LocationFix | null): number | null {
  return fix !== null && (fix.speedMs ?? 0) >= MIN_COURSE_SPEED_MS ? fix.headingDeg : null;
}
