import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function watchKeyboard(onChange: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** The room to leave for the home bar: none when the tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardOpen = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return isAboveTabs || isKeyboardOpen ? 0 : bottom;
}
