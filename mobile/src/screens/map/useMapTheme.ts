import { useAppSelector } from '../../store/hooks';
import { selectIsIntroVisible } from '../../store/map-slice';
import { selectMapStyle, type MapStyle } from '../../store/settings-slice';
import { useTheme } from '../../theme/theme-context';
import { darkTheme, lightTheme, type Theme } from '../../theme/themes';

/** The theme of the controls and cards on each map style. */
export const MAP_THEMES: Record<MapStyle, Theme> = { icy_blue: lightTheme, dark: darkTheme };

/** The style that the user chose, or the one that matches the app's appearance. */
export function useMapStyle(): MapStyle {
  const { isDark } = useTheme();
  return useAppSelector(selectMapStyle) ?? (isDark ? 'dark' : 'icy_blue');
}

/** The theme for the tab bar on the Map tab: that of the map's style, or dark under the globe. */
export function useMapTheme(): Theme {
  const mapStyle = useMapStyle();
  return useAppSelector(selectIsIntroVisible) ? darkTheme : MAP_THEMES[mapStyle];
}
