import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useAppDispatch } from '../../store/hooks';
import { mapStyleChanged, type MapStyle } from '../../store/settings-slice';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useMapStyle } from './useMapTheme';

/** Larger text would push the controls off a narrow screen or over the whole map. */
export const CONTROL_MAX_FONT_SCALE = 1.2;

/** In a shorter window, the label of "Center on me" would cover the fitted sites. */
const MIN_LABELLED_BUTTON_WINDOW_HEIGHT = 640;

const STYLE_OPTIONS: { mapStyle: MapStyle; icon: IconName }[] = [
  { mapStyle: 'icy_blue', icon: 'snowflake' },
  { mapStyle: 'dark', icon: 'weather-night' },
];

export function FloatingSurface({ style, ...props }: PropsWithChildren<ViewProps>): ReactElement {
  return <View {...props} style={[useStyles().surface, style]} />;
}

export function StyleToggle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const currentStyle = useMapStyle();

  return (
    <FloatingSurface role="radiogroup" aria-label={t('map.style.label')} style={styles.toggle}>
      {STYLE_OPTIONS.map(({ mapStyle, icon }) => {
        const isSelected = mapStyle === currentStyle;
        const color = isSelected ? 'onFill' : 'secondary';
        return (
          <Touchable
            key={mapStyle}
            role="radio"
            aria-label={t(`map.style.${mapStyle}`)}
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => dispatch(mapStyleChanged(mapStyle))}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={icon} size={16} color={color} />
            <Text
              variant="secondary"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {t(`map.style.${mapStyle}`)}
            </Text>
          </Touchable>
        );
      })}
    </FloatingSurface>
  );
}

export function FitSitesButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingSurface>
      <IconButton
        icon="fit-to-screen-outline"
        label={t('map.fitSites')}
        size={22}
        onPress={onPress}
      />
    </FloatingSurface>
  );
}

export function CenterOnMeButton({
  isLocating,
  onPress,
}: {
  isLocating: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLabel = useWindowDimensions().height >= MIN_LABELLED_BUTTON_WINDOW_HEIGHT;
  return (
    <FloatingSurface style={styles.centerSurface}>
      <Touchable
        aria-label={t('map.centerOnMe')}
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={onPress}
        style={styles.centerButton}
      >
        {isLocating ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="crosshairs-gps" size={20} color="primary" />
        )}
        {hasLabel && (
          <Text
            variant="secondary"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {t('map.centerOnMe')}
          </Text>
        )}
      </Touchable>
    </FloatingSurface>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow, isDark }) => ({
  surface: {
    borderRadius: radius.sheet + 1,
    borderWidth: 1,
    borderColor: isDark ? colors.track : colors.surface,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  toggle: { flexDirection: 'row', padding: spacing.xs },
  option: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
  selectedOption: { backgroundColor: colors.primaryFill },
  centerSurface: { alignSelf: 'flex-end', marginHorizontal: spacing.base },
  centerButton: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
