import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectAppearance } from '../store/settings-slice';
import { ThemeContext } from './theme-context';
import { darkTheme, lightTheme } from './themes';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
