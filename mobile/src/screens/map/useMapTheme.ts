import { useAppSelector } from '../../store/hooks';
import { selectMapStyle, type MapStyle } from '../../store/settings-slice';
import { useTheme } from '../../theme/theme-context';
import { darkTheme, lightTheme, type Theme } from '../../theme/themes';

/** The style that the user chose, or the one that matches the app's appearance. */
export function useMapStyle(): MapStyle {
  const { isDark } = useTheme();
  return useAppSelector(selectMapStyle) ?? (isDark ? 'dark' : 'icy_blue');
}

/** The theme of the controls and cards on the map, which follows the map's style. */
export function useMapTheme(): Theme {
  return useMapStyle() === 'dark' ? darkTheme : lightTheme;
}
