import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useIsScreenObscured } from '../../hooks/useIsScreenObscured';

/** Sets the status bar's text colour while the surrounding screen is the visible one. */
export function FocusedStatusBar({
  isOnDarkBackground,
}: {
  isOnDarkBackground: boolean;
}): ReactElement | null {
  const isFocused = useIsFocused();
  const isObscured = useIsScreenObscured();
  return isFocused && !isObscured ? (
    <StatusBar barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'} />
  ) : null;
}
