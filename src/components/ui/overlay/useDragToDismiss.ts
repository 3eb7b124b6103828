import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 900;

export function useDragToDismiss(onDismiss: () => void) {
  const offsetY = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // Always springs back: `onDismiss` may keep the sheet open to ask about unsaved text.
      offsetY.set(withSpring(0, { overshootClamping: true }));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss();
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { dragGesture, dragStyle };
}
