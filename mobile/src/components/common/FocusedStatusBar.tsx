import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Sets the status bar's text colour while the surrounding screen is the visible one. */
export function FocusedStatusBar({
  isOnDarkBackground,
}: {
  isOnDarkBackground: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'} />
  ) : null;
}
