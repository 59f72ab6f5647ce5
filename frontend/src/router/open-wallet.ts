import { StackActions } from '@react-navigation/native';

import { navigationRef } from './navigation-ref';

export function openWallet(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Wallet' }));
}
