import { useWindowDimensions } from 'react-native';

const TALL_SCREEN_HEIGHT = 760;

/** On a short phone, a screen has to save height to keep its main content in view. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < TALL_SCREEN_HEIGHT;
}
