import type { MapStyle } from '../store/settings-slice';
import { mapColors, type MapColors } from './map-colors';

/** A rule of Google's JSON styling format. */
interface StyleRule {
  featureType?: string;
  elementType?: string;
  stylers: object[];
}

function buildStyle(colors: MapColors): StyleRule[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.placeLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.boundary }],
    },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.road }] },
    {
      featureType: 'road',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.minorBoundary }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'water', elementType: 'labels.text.stroke', stylers: [{ color: colors.water }] },
  ];
}

export const googleMapStyles: Record<MapStyle, StyleRule[]> = {
  icy_blue: buildStyle(mapColors.icy_blue),
  dark: buildStyle(mapColors.dark),
};
