import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardTop } from './use-keyboard-top';

/** The room to leave for the home bar: none when the tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardOpen = useKeyboardTop() !== undefined;
  return isAboveTabs || isKeyboardOpen ? 0 : bottom;
}
