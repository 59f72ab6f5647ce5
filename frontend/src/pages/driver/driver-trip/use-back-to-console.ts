import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/router/routes';

/** The console takes the trip's place in the stack, so that Back never returns into a finished trip. */
export function useBackToConsole(): () => void {
  const navigation = useNavigation<ScreenProps<'DriverTrip'>['navigation']>();
  return () => navigation.popTo('DriverConsole');
}
