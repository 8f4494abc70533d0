import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { radius } from '../../theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  maxValue: number;
}

export function ProgressBar({ label, value, maxValue }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / maxValue}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primaryFill },
}));
