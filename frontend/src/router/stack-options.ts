import type { StackNavigationOptions } from '@react-navigation/stack';

/** Each page draws its own top bar, and scrolls inside a card that fills the screen. */
export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
