import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

interface MarkProps {
  size?: number;
  /** On a white rounded square, for a green ground. */
  tile?: boolean;
}

/** Two routes that join and go on to one place. assets/mark.svg is the same drawing. */
export function Mark({ size = 60, tile }: MarkProps): ReactElement {
  const { paints } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {tile && <Rect width={100} height={100} rx={28} fill={paints.white} />}
      <G fill="none" strokeWidth={12} strokeLinecap="round">
        <Path d="M70 78C70 60 50 64 50 44" stroke={paints.orange} />
        <Path d="M30 78C30 60 50 64 50 44V38" stroke={paints.green} />
        <Circle cx={50} cy={29} r={9} strokeWidth={9} stroke={paints.green} />
      </G>
    </Svg>
  );
}
