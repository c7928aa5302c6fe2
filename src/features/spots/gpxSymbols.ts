import { SPOT_CATEGORIES, type SpotCategory } from './spotCategories';

/** Garmin's symbol names, which most other tools also know. */
export const GPX_SYMBOLS: Record<SpotCategory, string> = {
  spot: 'Fishing Area',
  ramp: 'Boat Ramp',
  hazard: 'Skull and Crossbones',
  fuel: 'Gas Station',
  marina: 'Marina',
  other: 'Flag, Blue',
};

const SYMBOL_PATTERNS: [SpotCategory, RegExp][] = [
  ['hazard', /hazard|danger|skull|wreck|rock|shoal|obstruction|stump/i],
  ['fuel', /fuel|\bgas|diesel/i],
  ['ramp', /ramp|launch|slipway/i],
  ['marina', /marina|harbou?r|dock|pier|mooring|anchor/i],
  ['other', /buoy|light|beacon|bridge|restaurant|airplane/i],
];

/** A plain shape such as "diamond" is a chartplotter's default, and so becomes a spot. */
export function getGpxCategory(symbol = '', type = ''): SpotCategory {
  return (
    SPOT_CATEGORIES.find((category) => category === type) ??
    SYMBOL_PATTERNS.find(([, pattern]) => pattern.test(symbol))?.[0] ??
    'spot'
  );
}
