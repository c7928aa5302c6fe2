import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';

import land from './newport-land.json';
import type { LonLat } from '../../src/lib/geo';

/** The land around Narragansett Bay, from GSHHG 2.3.7 (Wessel and Smith, LGPL-3.0-or-later). */
export const LAND_RINGS = (land as FeatureCollection<Polygon | MultiPolygon>).features.flatMap(
  ({ geometry }) =>
    geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
) as LonLat[][];
