import type { AreaGeometry } from '@frostcall/contract';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { MapStyle } from '../store/settings-slice';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** A centre and the degrees that the view spans. */
export interface MapRegion extends Coordinate {
  latDelta: number;
  lonDelta: number;
}

export interface MapPolygon {
  id: string;
  geometry: AreaGeometry;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Read by screen readers. */
  label: string;
  width: number;
  height: number;
  /** The distance from the top of `content` to the point that lies on `coordinate`. */
  anchorY: number;
  zIndex: number;
  content: ReactNode;
  /** Changes whenever `content` looks different. A native map then redraws the marker's bitmap. */
  appearanceKey: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  showRegion(region: MapRegion, durationMs: number): void;
}

/** The view fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  mapStyle: MapStyle;
  /** Later polygons are drawn on top. */
  polygons: MapPolygon[];
  markers: MapMarker[];
  /** The edges that controls cover. Regions and the provider's logo are placed between them. */
  padding: { top: number; bottom: number };
  isInteractive: boolean;
  /** Called for a tap that is not on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the camera comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
}

export interface Maps {
  /** False in an Android build with no Google Maps key, where mounting `MapView` would crash. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
