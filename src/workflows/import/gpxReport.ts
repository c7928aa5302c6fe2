import { MAX_NAME_LENGTH } from '../../features/forms/fieldSchemas';
import type { GpxTexts } from '../../features/transfer/gpxParser';

const MAX_EXAMPLE_COUNT = 3;

export type FindingKind =
  | 'duplicateSpots'
  | 'duplicateTrips'
  | 'loggedCatches'
  | 'plannedRoutes'
  | 'untimedTracks'
  | 'invalidCoordinates'
  | 'thinnedPoints'
  | 'longNames';

/** Something that the import leaves out or changes. */
interface Finding {
  kind: FindingKind;
  count: number;
  exampleNames: string[];
}

export interface GpxReport {
  spotCount: number;
  tripCount: number;
  trackPointCount: number;
  findings: Finding[];
}

export function addFinding(
  { findings }: GpxReport,
  kind: FindingKind,
  name?: string,
  count = 1,
): void {
  if (count === 0) return;
  const finding = findings.find((existing) => existing.kind === kind) ?? {
    kind,
    count: 0,
    exampleNames: [],
  };
  if (finding.count === 0) findings.push(finding);
  finding.count += count;
  if (name && finding.exampleNames.length < MAX_EXAMPLE_COUNT) finding.exampleNames.push(name);
}

/** A name over the limit is shortened, and kept whole at the top of the notes. */
export function toNameAndNotes(
  { name = '', desc, cmt }: GpxTexts,
  defaultName: string,
): { name: string; notes: string; isShortened: boolean } {
  const characters = Array.from(name.normalize().replace(/\s+/g, ' '));
  const isShortened = characters.length > MAX_NAME_LENGTH;
  // Chartplotters often repeat the name as the description and as the comment.
  const descriptions = new Set([desc, cmt].filter((text) => text && text !== name));
  return {
    name: isShortened
      ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
      : characters.join('') || defaultName,
    notes: [...(isShortened ? [name] : []), ...descriptions].join('\n'),
    isShortened,
  };
}
