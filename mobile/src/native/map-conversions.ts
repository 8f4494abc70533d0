import type { AreaGeometry } from '@frostcall/contract';
import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate, MapRegion } from '../device/maps';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lonDelta };
}

export function fromNativeRegion(region: Region): MapRegion {
  return {
    ...fromLatLng(region),
    latDelta: region.latitudeDelta,
    // Google Maps reports a negative span for a view that crosses the antimeridian.
    lonDelta: region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360,
  };
}

/** The `coordinates` and `holes` props of one `<Polygon>` for each polygon in `geometry`. */
export function toNativePolygons(
  geometry: AreaGeometry,
): { coordinates: LatLng[]; holes: LatLng[][] }[] {
  return geometry.coordinates.map(rings => {
    const [coordinates = [], ...holes] = rings.map(ring =>
      ring.map(([lon, lat]) => toLatLng({ lat, lon })),
    );
    return { coordinates, holes };
  });
}
