import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';

const CLOSE_DISTANCE = 80;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;
const RETURN_DURATION_MS = 200;

/** Moves a sheet with a downward drag, and calls `onClose` after a long or a fast one. */
export function useDragToClose(onClose: () => void): {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
} {
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });

  // A responder holds the state of its gesture, so it must outlive a render.
  const [drag] = useState(() => {
    const translateY = new Animated.Value(0);
    const resetPosition = (): void =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: RETURN_DURATION_MS,
        useNativeDriver: false,
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease(_event, { dy, vy }) {
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) latestOnClose.current();
        resetPosition();
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetPosition,
    });
    return { translateY, panHandlers };
  });
  return drag;
}
