import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's Back button while `onBack` is not null. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
