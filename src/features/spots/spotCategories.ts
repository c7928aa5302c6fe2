import { waypoints } from '../../db/schema/waypoints';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../ui/Icon';

export const SPOT_CATEGORIES = waypoints.category.enumValues;
export type SpotCategory = (typeof SPOT_CATEGORIES)[number];

export const CATEGORY_STYLES: Record<SpotCategory, { icon: IconName; tone: Tone }> = {
  spot: { icon: 'map-marker-star', tone: 'primary' },
  ramp: { icon: 'slope-downhill', tone: 'success' },
  hazard: { icon: 'alert', tone: 'error' },
  fuel: { icon: 'gas-station', tone: 'warning' },
  marina: { icon: 'pier', tone: 'primary' },
  other: { icon: 'flag', tone: 'neutral' },
};
