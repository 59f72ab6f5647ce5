import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

const STOP = 'a3.5 3.5 0 0 0 7 0a3.5 3.5 0 0 0-7 0Z';
const DASH = 'a1.3 1.3 0 0 1 2.6 0v5a1.3 1.3 0 0 1-2.6 0Z';
const SIDE_ROAD = `M41 40H47A28 28 0 0 1 75 68V76A8 8 0 0 1 59 76V68A12 12 0 0 0 47 56H41ZM63.5 76${STOP}`;
const MAIN_ROAD = [
  'M26 24A8 8 0 0 1 42 24V76A8 8 0 0 1 26 76Z',
  `M30.5 24${STOP}M30.5 76${STOP}`,
  `M32.7 35.5${DASH}M32.7 47.5${DASH}M32.7 59.5${DASH}`,
].join('');

interface MarkProps {
  size?: number;
  /** Puts the mark on a white rounded square, for use on a green background. */
  tile?: boolean;
}

/** Draws the logo: two routes that join to make an h. assets/mark.svg is the same drawing. */
export function Mark({ size = 60, tile }: MarkProps): ReactElement {
  const { paints } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {tile && <Rect width={100} height={100} rx={28} fill={paints.white} />}
      <Path d={SIDE_ROAD} fillRule="evenodd" fill={paints.orange} />
      <Path d={MAIN_ROAD} fillRule="evenodd" fill={paints.green} />
    </Svg>
  );
}
