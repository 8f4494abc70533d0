import type { Site } from '@frostcall/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../../../components/common/Text';
import { fitRegion } from '../../../components/maps/map-geometry';
import { useDevice } from '../../../device/device-context';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { introVisibilityChanged } from '../../../store/map-slice';
import { selectAccount } from '../../../store/session-slice';
import { globeColors } from '../../../theme/map-colors';
import { spacing } from '../../../theme/tokens';
import { ATMOSPHERE_RATIO, Globe } from './Globe';
import { Stars } from './Stars';

const TURN_DURATION_MS = 1500;
const PAUSE_DURATION_MS = 300;
const ZOOM_DURATION_MS = 700;
const ZOOM_SCALE = 6;
/** The globe's largest diameter, as shares of the window's width and height. */
const MAX_SIZE_RATIOS = { width: 0.85, height: 0.44 };
/** The target while the sites load. */
const US_CENTER = { lat: 39.8, lon: -98.6 };

interface GlobeIntroProps {
  /** Non-empty. The animation waits while it is undefined. */
  sites: Site[] | undefined;
  onFinish: () => void;
}

/** Turns a globe to the user's sites, then zooms in and fades to the map that lies below. */
export function GlobeIntro({ sites, onFinish }: GlobeIntroProps): ReactElement {
  const { t } = useTranslation();
  const { LinearGradient } = useDevice();
  const windowSize = useWindowDimensions();
  const organizationName = useAppSelector(state => selectAccount(state)?.organization.name);
  const [turnProgress] = useState(() => new Animated.Value(0));
  const [zoomProgress] = useState(() => new Animated.Value(0));

  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(introVisibilityChanged(true));
    return () => void dispatch(introVisibilityChanged(false));
  }, [dispatch]);

  const hasSites = sites !== undefined;
  const finishIntro = useEffectEvent(onFinish);
  useEffect(() => {
    if (!hasSites) return;
    const animation = Animated.sequence([
      Animated.timing(turnProgress, {
        toValue: 1,
        duration: TURN_DURATION_MS,
        easing: Easing.inOut(Easing.quad),
        // Each frame of the turn is a new SVG path, which only JavaScript can compute.
        useNativeDriver: false,
      }),
      Animated.timing(zoomProgress, {
        toValue: 1,
        delay: PAUSE_DURATION_MS,
        duration: ZOOM_DURATION_MS,
        easing: Easing.in(Easing.quad),
        useNativeDriver: true,
      }),
    ]);
    animation.start(({ finished }) => finished && finishIntro());
    return () => animation.stop();
  }, [hasSites, turnProgress, zoomProgress]);

  const interpolateZoom = (
    inputRange: number[],
    outputRange: number[],
  ): Animated.AnimatedInterpolation<number> =>
    zoomProgress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  const diameter = Math.min(
    windowSize.width * MAX_SIZE_RATIOS.width,
    windowSize.height * MAX_SIZE_RATIOS.height,
  );

  return (
    <Animated.View
      needsOffscreenAlphaCompositing
      style={[styles.overlay, { opacity: interpolateZoom([0.35, 1], [1, 0]) }]}
    >
      <Pressable
        role="button"
        aria-label={t('map.intro.skip')}
        onPress={onFinish}
        style={styles.fill}
      >
        <LinearGradient colors={globeColors.sky} style={styles.sky}>
          <Stars />
          <Animated.View
            style={{ transform: [{ scale: interpolateZoom([0, 1], [1, ZOOM_SCALE]) }] }}
          >
            <Globe
              size={diameter * ATMOSPHERE_RATIO}
              target={sites ? fitRegion(sites, windowSize, 0) : US_CENTER}
              turnProgress={turnProgress}
            />
          </Animated.View>
          <Animated.View
            style={[
              styles.caption,
              {
                bottom: (windowSize.height - diameter) * 0.12,
                opacity: interpolateZoom([0, 0.1], [1, 0]),
              },
            ]}
          >
            <Text
              variant="heading"
              color="onHeader"
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {organizationName}
            </Text>
            <Text
              variant="secondary"
              color="onHeaderSecondary"
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {sites ? t('map.intro.hintWithSites', { count: sites.length }) : t('map.intro.hint')}
            </Text>
          </Animated.View>
        </LinearGradient>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  sky: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.xs },
});
