import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

/** A screen's own way back, or `false` for no arrow. Left out, the arrow pops the stack. */
export type BackAction = (() => void) | false;

/** What the back arrow does, or null where there is none: on a tab, or a stack's first screen. */
export function useBackAction(onBack?: BackAction): (() => void) | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (onBack !== undefined) return onBack || null;
  if (!navigation) return null;

  const { type, routes } = navigation.getState();
  const isPushed = type === 'stack' && routes[0]?.key !== route?.key;
  return isPushed ? () => navigation.goBack() : null;
}
