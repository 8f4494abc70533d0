import type { Site } from '@frostcall/contract';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { fitRegion, type Size } from '../../components/maps/map-geometry';
import type { Coordinate, MapRegion, MapViewHandle } from '../../device/maps';
import { useReduceMotion } from '../../hooks/useReduceMotion';

const ANIMATION_DURATION_MS = 450;

/** Degrees of longitude that are added around the coordinates. */
const MARGINS = {
  /** Shows the counties around a single site. */
  allSites: 2.2,
  user: 0.9,
  /** Separates sites that are a few buildings apart. */
  group: 0.01,
};

interface MapCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialRegion: MapRegion;
  /** The region where the camera last came to rest. */
  region: MapRegion;
  setRegion: (region: MapRegion) => void;
  fitCoordinates: (coordinates: Coordinate[], subject: keyof typeof MARGINS) => void;
}

/** Starts on `sites`, and returns to them when one is added, moved or removed. */
export function useMapCamera(sites: Site[], viewSize: Size): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const durationMs = useReduceMotion() ? 0 : ANIMATION_DURATION_MS;
  const [initialRegion] = useState(() => fitRegion(sites, viewSize, MARGINS.allSites));
  const [region, setRegion] = useState(initialRegion);

  const fitCoordinates: MapCamera['fitCoordinates'] = (coordinates, subject) =>
    mapRef.current?.showRegion(fitRegion(coordinates, viewSize, MARGINS[subject]), durationMs);

  const fitSites = useEffectEvent(() => fitCoordinates(sites, 'allSites'));
  // A change to another field of a site, or to their order, gives the same value.
  const positionChecksum = sites.reduce(
    (sum, { lat, lon }) => sum + Math.round((lat * 360 + lon) * 1e4),
    0,
  );
  useEffect(() => fitSites(), [positionChecksum]);

  return { mapRef, initialRegion, region, setRegion, fitCoordinates };
}
