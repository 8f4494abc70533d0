import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The system's Reduce Motion setting. Undefined until it has been read. */
export function useReduceMotion(): boolean | undefined {
  const [isEnabled, setIsEnabled] = useState<boolean>();
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
