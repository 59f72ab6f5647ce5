import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Fills its parent and shrinks to stay above the keyboard. Edge-to-edge Android no longer
 * resizes the window, so both platforms pad. KeyboardAvoidingView must be told how far down
 * the window it starts, which a banner above it can change.
 */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() =>
        frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY))
      }
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, pointerEvents: 'box-none' } });
