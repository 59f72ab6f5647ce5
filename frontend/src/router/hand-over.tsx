import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { SkeletonList } from '@/components';
import { isSameRoute, type Destination } from './destination';

/** Replaces this screen with another. If the other is already open next to it, this one closes. */
export function HandOver({ to }: { to: Destination }): ReactElement {
  const navigation = useNavigation();
  const ownKey = useRoute().key;

  const leave = useEffectEvent(() =>
    navigation.dispatch((stack) => {
      const ownIdx = stack.routes.findIndex(({ key }) => key === ownKey);
      const isOpen = stack.routes.slice(ownIdx - 1).some((route) => isSameRoute(to, route));
      // The target makes it replace this screen, and not whichever is on top.
      if (!isOpen) return { ...StackActions.replace(to.name, to.params), target: stack.key };

      const routes = stack.routes.filter(({ key }) => key !== ownKey);
      return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
    }),
  );
  useEffect(() => leave(), []);

  return <SkeletonList />;
}
