import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type Animated } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Coordinate } from '../../../device/maps';
import { globeColors, pinColors } from '../../../theme/map-colors';
import { useTheme } from '../../../theme/theme-context';
import { GLOBE_RADIUS, loadLand, projectGlobe } from './globe-paths';

/** The diameter of the atmosphere as a multiple of the globe's. */
export const ATMOSPHERE_RATIO = 1.24;
const OUTER_RADIUS = GLOBE_RADIUS * ATMOSPHERE_RATIO;
const VIEW_BOX = [-1, -1, 2, 2].map(factor => factor * OUTER_RADIUS).join(' ');
/** Where the turn starts, relative to the target. Within 90 degrees, so the target is always in view. */
const START_OFFSET = { lat: -22, lon: 80 };

function Ocean(): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} style={styles.layer}>
      <Defs>
        <RadialGradient id="globe-atmosphere">
          <Stop offset={0.78} stopColor={globeColors.atmosphere} stopOpacity={0.6} />
          <Stop offset={0.89} stopColor={globeColors.atmosphere} stopOpacity={0.22} />
          <Stop offset={1} stopColor={globeColors.atmosphere} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id="globe-ocean" cx="25%" cy="28%" fx="25%" fy="28%" r="80%">
          <Stop offset={0} stopColor={globeColors.oceanLight} />
          <Stop offset={1} stopColor={globeColors.oceanDark} />
        </RadialGradient>
      </Defs>
      <Circle r={OUTER_RADIUS} fill="url(#globe-atmosphere)" />
      <Circle r={GLOBE_RADIUS} fill="url(#globe-ocean)" />
    </Svg>
  );
}

function NightSide(): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} style={styles.layer}>
      <Defs>
        <RadialGradient id="globe-night" cx="34%" cy="32%" fx="34%" fy="32%" r="76%">
          <Stop offset={0.55} stopColor={globeColors.nightSide} stopOpacity={0} />
          <Stop offset={1} stopColor={globeColors.nightSide} stopOpacity={0.62} />
        </RadialGradient>
      </Defs>
      <Circle r={GLOBE_RADIUS} fill="url(#globe-night)" />
    </Svg>
  );
}

interface GlobeProps {
  /** At the centre when `turnProgress` is 1. */
  target: Coordinate;
  turnProgress: Animated.Value;
}

/** The only layer that is redrawn for each frame. */
function Surface({ target, turnProgress }: GlobeProps): ReactElement {
  const { colors } = useTheme();
  const land = useMemo(loadLand, []);
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    const listenerId = turnProgress.addListener(({ value }) => setProgress(value));
    return () => turnProgress.removeListener(listenerId);
  }, [turnProgress]);

  const center = {
    lat: target.lat + START_OFFSET.lat * (1 - progress),
    lon: target.lon + START_OFFSET.lon * (1 - progress),
  };
  const paths = projectGlobe(progress === 1 ? land.full : land.coarse, center, target);
  const markerPosition = { cx: paths.target.x, cy: paths.target.y };

  return (
    <Svg viewBox={VIEW_BOX} style={styles.layer}>
      <Path
        d={paths.graticule}
        fill="none"
        stroke={globeColors.graticule}
        strokeOpacity={0.14}
        strokeWidth={0.4}
      />
      <Path d={paths.land} fill={globeColors.land} />
      <G opacity={progress ** 3}>
        <Circle {...markerPosition} r={10.5} fill={pinColors.selectionHalo} />
        <Circle
          {...markerPosition}
          r={3.6}
          fill={colors.primaryFill}
          stroke={colors.onFill}
          strokeWidth={1.5}
        />
      </G>
    </Svg>
  );
}

export function Globe({ size, ...props }: GlobeProps & { size: number }): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <Ocean />
      <Surface {...props} />
      <NightSide />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
