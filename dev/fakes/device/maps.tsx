import type { MapRegion, Maps, MapViewProps } from '@frostcall/mobile/src/device/maps';
import { useEffect, useState, useImperativeHandle, type ReactElement } from 'react';
import { SvgMap } from './svg-map/SvgMap';

export interface FakeMaps extends Maps {
  /** The props of the map that rendered last, and the region that it shows. */
  current: (MapViewProps & { region: MapRegion }) | null;
}

export function createFakeMaps(): FakeMaps {
  function MapView({ ref, ...props }: MapViewProps): ReactElement {
    const [region, setRegion] = useState(props.initialRegion);
    useImperativeHandle(ref, () => ({
      showRegion(nextRegion) {
        setRegion(nextRegion);
        props.onRegionChange?.(nextRegion);
      },
    }));
    useEffect(() => {
      maps.current = { ...props, region };
    });
    return <SvgMap {...props} region={region} onCameraMove={setRegion} />;
  }

  const maps: FakeMaps = { isAvailable: true, current: null, MapView };
  return maps;
}
