import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useIsInFront } from './use-is-in-front';

/**
 * Draws over the whole app, tabs included, for as long as its screen is the one in front.
 * What is inside can still navigate from that screen.
 */
export function Overlay({ children }: { children: ReactNode }): ReactElement | null {
  const navigation = useContext(NavigationContext);
  if (!useIsInFront()) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </Portal>
  );
}
