import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenObscuredContext } from '../../hooks/useIsScreenObscured';
import { useAppSelector } from '../../store/hooks';
import { selectIsBiometricEnabled } from '../../store/session-slice';
import { LockScreen } from './lock/LockScreen';
import { useLock } from './lock/useLock';
import { SplashScreen } from './SplashScreen';

/** Covers the navigator with the lock screen. Its screens stay mounted, so typed text survives. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const isEnabled = useAppSelector(selectIsBiometricEnabled);
  const { isLocked, isInBackground, unlock } = useLock(isEnabled);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isLocked && styles.obscured]}
      >
        <ScreenObscuredContext value={isLocked}>{children}</ScreenObscuredContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen isInBackground={isInBackground} onUnlocked={unlock} />
        </View>
      )}
      {/* Hides the content in the app switcher, and on return until the timeout is checked. */}
      {isEnabled && isInBackground && (
        <View style={StyleSheet.absoluteFill}>
          <SplashScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  obscured: { opacity: 0, pointerEvents: 'none' },
});
