import { useWindowDimensions } from 'react-native';

const MIN_FRAMED_WINDOW_WIDTH = 820;
const PHONE_SIZE = { width: 390, height: 844 };
const FRAME_MARGIN = 20;

/** Returns the simulated screen's size, or null when the window itself is phone-sized. */
export function usePhoneFrame(): { width: number; height: number } | null {
  const window = useWindowDimensions();
  if (window.width < MIN_FRAMED_WINDOW_WIDTH) return null;
  return { ...PHONE_SIZE, height: Math.min(PHONE_SIZE.height, window.height - 2 * FRAME_MARGIN) };
}
