import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';
import { useIsInFront } from '@/hooks/use-is-in-front';

/** Holds the ids of the open overlays, from back to front. */
const useOverlayIds = create<string[]>(() => []);

/**
 * Draws over the whole app, tabs included, for as long as its screen is the one in front.
 * What is inside can still navigate from that screen.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!useIsInFront()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <OpenOverlay>{children}</OpenOverlay>
        </NavigationRouteContext>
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
  /** The app itself has no id, because it lies under every overlay. */
  overlayId?: string;
  children: ReactNode;
}

/** Hides its content from screen readers under an overlay, since phones ignore `aria-modal`. */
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
