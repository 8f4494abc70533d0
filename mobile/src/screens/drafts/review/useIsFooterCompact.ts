import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useIsOnline } from '../../../hooks/useIsOnline';

const LARGE_FONT_SCALE = 1.4;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

/** True while the keyboard, the offline notice or large text leaves the footer room for its main action only. */
export function useIsFooterCompact(): boolean {
  const { fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  return useIsKeyboardVisible() || !isOnline || fontScale >= LARGE_FONT_SCALE;
}
