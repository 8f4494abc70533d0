import { useIsKeyboardVisible } from '../../../components/common/useIsKeyboardVisible';
import { useIsLargeText } from '../../../components/common/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** True while the keyboard, large text or the offline notice leaves room for the main action only. */
export function useIsFooterCompact(): boolean {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const isOnline = useIsOnline();
  return isKeyboardVisible || isLargeText || !isOnline;
}
