import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Each page draws its own top bar, and scrolls inside a card that fills the screen. */
const SLIDING: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
const FADING: StackNavigationOptions = { ...SLIDING, animation: 'fade' };

/** The navigator does not look at the phone's setting for reduced motion by itself. */
export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? FADING : SLIDING;
}
