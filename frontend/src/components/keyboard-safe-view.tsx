import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardTop } from '@/hooks/use-keyboard-top';

/**
 * Shrinks to stay above the keyboard. Edge-to-edge Android no longer resizes the window, so both
 * platforms pad. It must start at the top of the window, with any header inside it.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const keyboardTop = useKeyboardTop();
  // Android sends no event to a screen that opens while the keyboard is already up.
  const maxHeight = Platform.OS === 'android' ? keyboardTop : undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, { maxHeight }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
