import type { Station } from './tideTypes';

const ACRONYM = /^(?:[^AEIOUY]{3,}|AFB|ICWW?|LAWMA|NAS|NERR|NOAA|PGA|RR|USCG|USS?|WC)$/;

/** NOAA writes its principal stations in capitals: "SAN FRANCISCO (Golden Gate)". */
export function toDisplayName(noaaName: string): string {
  return noaaName
    .trim()
    .replace(/^[^a-z]{4,}(?![a-z])/, (capitals) =>
      capitals.replace(/[A-Z]{2,}(?:'S)?/g, (word) =>
        ACRONYM.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
      ),
    );
}

export function getStationTitle({ name, state }: Station): string {
  return state === '' ? name : `${name}, ${state}`;
}
