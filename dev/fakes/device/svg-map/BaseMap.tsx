import type { MapColors } from '@frostcall/mobile/src/theme/map-colors';
import { useEffect, useState, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { BaseMapPaths } from './base-map-paths';

/** In points per degree. Below it, counties are too small to tell apart. */
const MIN_COUNTY_SCALE = 20;

/** Land, lakes and borders. The 1.6 MB of outlines load when it first mounts. */
export function BaseMap({
  colors,
  scale,
}: {
  colors: MapColors;
  scale: number;
}): ReactElement | null {
  const [paths, setPaths] = useState<BaseMapPaths>();
  useEffect(() => {
    void import('./base-map-paths').then(module => setPaths(module.baseMapPaths));
  }, []);
  if (!paths) return null;

  return (
    <G testID="base-map" fill="none" strokeWidth={1 / scale} strokeLinejoin="round">
      <Path d={paths.worldLand} fill={colors.land} />
      <Path d={paths.worldBorders} stroke={colors.boundary} />
      <Path d={paths.lakes} fill={colors.water} stroke={colors.boundary} />
      <Path d={paths.usLand} fill={colors.land} />
      {scale >= MIN_COUNTY_SCALE && <Path d={paths.counties} stroke={colors.minorBoundary} />}
      <Path d={paths.states} stroke={colors.boundary} />
    </G>
  );
}
