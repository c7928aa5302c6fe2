import { useMemo, useState } from 'react';

import { isInsideBounds, type Position, toLonLat } from '../../lib/geo';
import type { MapCamera, MapViewport } from '../../services/map';

const FOLLOW_ZOOM = 13.5;
const MIN_FOLLOW_ZOOM = 9;
const UNITED_STATES_CAMERA: MapCamera = { center: [-96, 37], zoom: 2 };

interface FollowCamera {
  camera: MapCamera | null;
  viewport: MapViewport | null;
  isFollowing: boolean;
  startFollowing: () => void;
  /** Moves to `fixedCamera`, or leaves the camera where it is. */
  stopFollowing: (fixedCamera?: MapCamera) => void;
  /** Centres `position` unless it is already in view. */
  showPosition: (position: Position) => void;
  setViewport: (viewport: MapViewport) => void;
}

/** Keeps `target` centred until the user moves the map. Following resumes at the user's zoom. */
export function useFollowCamera(target: Position | null): FollowCamera {
  const [followZoom, setFollowZoom] = useState<number | null>(FOLLOW_ZOOM);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);
  const camera = useMemo((): MapCamera | null => {
    if (followZoom === null) return fixedCamera;
    return target ? { center: toLonLat(target), zoom: followZoom } : UNITED_STATES_CAMERA;
  }, [target, followZoom, fixedCamera]);

  function stopFollowing(nextCamera?: MapCamera): void {
    setFollowZoom(null);
    setFixedCamera(nextCamera ?? null);
  }

  return {
    camera,
    viewport,
    setViewport,
    isFollowing: followZoom !== null,
    startFollowing: () =>
      setFollowZoom(viewport && viewport.zoom >= MIN_FOLLOW_ZOOM ? viewport.zoom : FOLLOW_ZOOM),
    stopFollowing,
    showPosition(position) {
      if (viewport && isInsideBounds(position, viewport.bounds)) return;
      stopFollowing({ center: toLonLat(position), zoom: FOLLOW_ZOOM });
    },
  };
}
