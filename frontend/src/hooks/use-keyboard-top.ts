import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

/** How far down the window the keyboard starts, or undefined while it is closed. */
export function useKeyboardTop(): number | undefined {
  return useSyncExternalStore(watchKeyboard, () =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );
}
