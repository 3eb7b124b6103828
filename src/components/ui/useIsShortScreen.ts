import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 720;

export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
