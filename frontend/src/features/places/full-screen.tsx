import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/overlay';

interface FullScreenProps {
  /** Android's back button and the screen reader's escape gesture call this. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app without leaving the screen, so that a form underneath keeps what it holds. */
export function FullScreen(props: FullScreenProps): ReactElement {
  return (
    <Overlay>
      <Cover {...props} />
    </Overlay>
  );
}

function Cover({ onClose, children }: FullScreenProps): ReactElement {
  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => closeOnBack());
    return () => back.remove();
  }, []);

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {/* The screen underneath may have asked for white icons, over its green header. */}
      <StatusBar style="auto" />
      {children}
    </View>
  );
}
