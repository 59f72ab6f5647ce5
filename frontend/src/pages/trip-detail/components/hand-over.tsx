import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { SkeletonList } from '../../../components';
import { isSameRoute, type Destination } from '../../../router/destination';

/** Gives this screen's place to another, or steps back if that is the one underneath. */
export function HandOver({ to }: { to: Destination }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const leave = useEffectEvent(() => {
    if (isSameRoute(to, navigation.getState()?.routes.at(-2))) navigation.goBack();
    else navigation.dispatch(StackActions.replace(to.name, to.params));
  });
  useEffect(() => {
    if (isFocused) leave();
  }, [isFocused]);

  return <SkeletonList />;
}
