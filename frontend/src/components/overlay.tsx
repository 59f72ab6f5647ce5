import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { useIsInFront } from '@/hooks/use-is-in-front';

/** The open overlays, back to front. */
const useOverlayIds = create<string[]>(() => []);

/**
 * Draws over the whole app, tabs included, for as long as its screen is the one in front.
 * What is inside can still navigate from that screen.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement | null {
  const navigation = useContext(NavigationContext);
  if (!useIsInFront()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <OpenOverlay>{children}</OpenOverlay>
      </NavigationContext>
    </Portal>
  );
}

function OpenOverlay({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  useLayoutEffect(() => {
    useOverlayIds.setState((ids) => [...ids, id], true);
    return () => useOverlayIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return <Layer overlayId={id}>{children}</Layer>;
}

interface LayerProps {
  /** Left out for the app itself, which lies under every overlay. */
  overlayId?: string;
  children: ReactNode;
}

/** Hidden from screen readers while an overlay covers it. On a phone `aria-modal` does nothing. */
export function Layer({ overlayId, children }: LayerProps): ReactElement {
  const isCovered = useOverlayIds((ids) => ids.at(-1) !== overlayId);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
