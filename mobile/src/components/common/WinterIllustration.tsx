import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { illustrationColors } from '../../theme/illustration-colors';
import { useTheme } from '../../theme/theme-context';

const GROUND_PATH = 'M4 122C34 106 56 110 88 115S150 119 176 115';

export function WinterIllustration(): ReactElement {
  const { isDark, colors } = useTheme();
  const palette = illustrationColors[isDark ? 'dark' : 'light'];
  return (
    <Svg aria-hidden width={180} height={132} viewBox="0 0 180 132">
      <Circle cx={90} cy={74} r={70} fill={palette.sky} />
      <Circle cx={126} cy={38} r={13} fill={palette.sun} />
      <Rect x={52} y={68} width={66} height={52} rx={3} fill={palette.building} />
      <Path
        d="M48 69q0-8 8-8h58q8 0 8 8-6 8-15 1-10 9-20 0-10 9-20 0-11 9-19-1Z"
        fill={palette.snow}
      />
      {[62, 79, 96].map(x => (
        <Rect key={x} x={x} y={84} width={12} height={10} rx={2} fill={palette.window} />
      ))}
      <Path d="M32 86l11 30H21ZM140 74l17 46h-34Z" fill={palette.tree} />
      <Path d={`${GROUND_PATH}V132H4Z`} fill={colors.background} />
      <Path
        d={GROUND_PATH}
        fill="none"
        stroke={palette.ground}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
