import type { ResponseCounts } from '@frostcall/contract';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/common/Text';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useTheme } from '../../theme/theme-context';
import { getRespondedPercent, getSegmentEnds, SEGMENTS } from './ring-segments';

const SIZE = 108;
const STROKE_WIDTH = 13;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2;
const ANIMATION_DURATION_MS = 400;
const INITIAL_ENDS = [0, 0, 0, 1];

/** Eases from the segment ends on screen to `targetEnds`, or jumps there under Reduce Motion. */
function useAnimatedEnds(targetEnds: number[]): number[] {
  const isMotionReduced = useReduceMotion();
  const [ends, setEnds] = useState(INITIAL_ENDS);
  const currentEnds = useRef(ends);

  useEffect(() => {
    if (isMotionReduced !== false) return;
    const startEnds = currentEnds.current;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => {
      currentEnds.current = targetEnds.map(
        (end, index) => end * value + (startEnds[index] ?? 0) * (1 - value),
      );
      setEnds(currentEnds.current);
    });
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [targetEnds, isMotionReduced]);

  return isMotionReduced ? targetEnds : ends;
}

export function ResponseRing({ counts }: { counts: ResponseCounts }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ends = useAnimatedEnds(useMemo(() => getSegmentEnds(counts), [counts]));

  return (
    <View accessible style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          {SEGMENTS.map(({ response, color }, index) => {
            const start = ends[index - 1] ?? 0;
            const fraction = (ends[index] ?? 0) - start;
            const length = fraction * CIRCUMFERENCE - (fraction < 1 ? GAP_LENGTH : 0);
            return (
              length > 0 && (
                <Circle
                  key={response}
                  cx={SIZE / 2}
                  cy={SIZE / 2}
                  r={RADIUS}
                  fill="none"
                  stroke={colors[color]}
                  strokeWidth={STROKE_WIDTH}
                  strokeDasharray={[length, CIRCUMFERENCE]}
                  strokeDashoffset={-start * CIRCUMFERENCE}
                />
              )
            );
          })}
        </Svg>
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.1}>
        {t('dashboard.percent', { percent: getRespondedPercent(counts) })}
      </Text>
      <Text variant="caption" color="caption" allowFontScaling={false} style={styles.caption}>
        {t('dashboard.responded')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { marginTop: -2, fontSize: 11 },
});
