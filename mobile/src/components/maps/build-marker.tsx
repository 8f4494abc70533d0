import type { MapMarker } from '../../device/maps';
import type { MapStyle } from '../../store/settings-slice';
import { Pin, type PinProps } from './Pin';
import { getMarkerSize, PIN_BOX_SIZE, type PinKind } from './pin-metrics';

const Z_INDEXES: Record<PinKind, number> = { site: 1, group: 2, hub: 3, user: 4 };

export function buildMarker(
  marker: Pick<MapMarker, 'id' | 'coordinate' | 'label' | 'onPress'>,
  pin: PinProps,
  mapStyle: MapStyle,
): MapMarker {
  return {
    ...marker,
    ...getMarkerSize(pin.kind, pin.label ?? null),
    anchorY: PIN_BOX_SIZE / 2,
    zIndex: Z_INDEXES[pin.kind],
    content: <Pin {...pin} />,
    appearanceKey: JSON.stringify([pin, mapStyle]),
  };
}
