import { t } from 'i18next';
import { buildMarker } from '../../components/maps/build-marker';
import type { Coordinate, MapMarker, MapPolygon } from '../../device/maps';
import type { MapStyle } from '../../store/settings-slice';
import { AREA_FILL_ALPHA, mapColors } from '../../theme/map-colors';
import { getPinKind, type PinLayout } from './lay-out-pins';
import type { StormArea } from './map-content';

const STROKE_WIDTH = 1.5;
const SELECTED_STROKE_WIDTH = 3;

export function buildAreaPolygon(
  { id, geometry, severity }: StormArea,
  mapStyle: MapStyle,
  isSelected: boolean,
): MapPolygon {
  const strokeColor = mapColors[mapStyle].areas[severity];
  return {
    id,
    geometry,
    strokeColor,
    fillColor: strokeColor + AREA_FILL_ALPHA,
    strokeWidth: isSelected ? SELECTED_STROKE_WIDTH : STROKE_WIDTH,
  };
}

function getAccessibleName({ site: { name, isHub }, sites }: PinLayout): string {
  if (sites.length > 1) return t('map.pin.group', { name, count: sites.length - 1 });
  return t(isHub ? 'map.pin.hub' : 'map.pin.site', { name });
}

export function buildSiteMarker(
  pin: PinLayout,
  mapStyle: MapStyle,
  isSelected: boolean,
  onPress: () => void,
): MapMarker {
  const { site, sites, labelBox } = pin;
  return buildMarker(
    { id: site.id, coordinate: site, label: getAccessibleName(pin), onPress },
    { kind: getPinKind(pin), label: labelBox && site.name, siteCount: sites.length, isSelected },
    mapStyle,
  );
}

export function buildUserMarker(coordinate: Coordinate, mapStyle: MapStyle): MapMarker {
  return buildMarker(
    { id: 'user', coordinate, label: t('map.pin.yourLocation') },
    { kind: 'user', label: t('map.pin.you') },
    mapStyle,
  );
}
