import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { globeColors } from '../../../theme/map-colors';

/** A repeatable value from 0 to 1 that looks random. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

const STARS = Array.from({ length: 60 }, (_, index) => ({
  cx: `${getNoise(4 * index + 1) * 100}%`,
  cy: `${getNoise(4 * index + 2) * 100}%`,
  r: 0.5 + getNoise(4 * index + 3) * 0.9,
  opacity: 0.25 + getNoise(4 * index + 4) * 0.55,
}));

export function Stars(): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {STARS.map((star, index) => (
        <Circle key={index} {...star} fill={globeColors.star} />
      ))}
    </Svg>
  );
}
