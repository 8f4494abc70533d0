import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

const ARM_ANGLES = [0, 60, 120, 180, 240, 300];
const ARM_PATH = 'M0 0V-45M-11-41L0-31L11-41';

function SnowflakeArms({
  color,
  strokeWidth,
}: {
  color: string;
  strokeWidth: number;
}): ReactElement {
  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {ARM_ANGLES.map(angle => (
        <Path key={angle} d={ARM_PATH} transform={`rotate(${angle})`} />
      ))}
    </G>
  );
}

/** The faint snowflake behind navy headers. */
export function SnowflakeWatermark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.watermark}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <SnowflakeArms color={colors.onHeader} strokeWidth={7} />
      </Svg>
    </View>
  );
}

/** The app's mark, for navy backgrounds. */
export function Logo({ size = 88 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: colors.headerOverlay,
      }}
    >
      <Svg width={size} height={size} viewBox="-62 -62 124 124">
        <SnowflakeArms color={colors.onHeaderSecondary} strokeWidth={6} />
        <Circle r={20} fill={colors.onHeader} />
        <Path
          d="M-9 1L-3 7L9-7"
          fill="none"
          stroke={colors.primaryFill}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ watermark: { opacity: 0.07 } });
