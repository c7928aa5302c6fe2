import { point } from '@turf/helpers';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

import { type LonLat, type Position, toLonLat, toPosition } from '../../lib/geo';
import type { MapCamera, MapMarker, MapViewport } from '../../services/map';

const CLUSTER_OPTIONS = { radius: 56, maxZoom: 17 };

export interface Cluster {
  id: string;
  position: Position;
  itemCount: number;
  /** The camera at which the cluster separates. */
  expansionCamera: MapCamera;
}

/** Returns a marker for each item or cluster of items inside `viewport`. */
export function useClusteredMarkers<Item extends Position>(
  items: Item[] | undefined,
  viewport: MapViewport | null,
  createItemMarker: (item: Item) => MapMarker,
  createClusterMarker: (cluster: Cluster) => MapMarker,
): MapMarker[] {
  const index = useMemo(() => {
    const points = (items ?? []).map((item) => point(toLonLat(item), { item }));
    return new Supercluster<{ item: Item }, object>(CLUSTER_OPTIONS).load(points);
  }, [items]);
  if (!viewport) return [];

  return index.getClusters(viewport.bounds, viewport.zoom).map(({ geometry, properties }) => {
    if ('item' in properties) return createItemMarker(properties.item);
    const center = geometry.coordinates as LonLat;
    return createClusterMarker({
      id: `cluster-${properties.cluster_id}`,
      position: toPosition(center),
      itemCount: properties.point_count,
      expansionCamera: { center, zoom: index.getClusterExpansionZoom(properties.cluster_id) + 0.5 },
    });
  });
}
