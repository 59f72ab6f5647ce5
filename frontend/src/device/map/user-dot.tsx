import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme';

export function UserDot(): ReactElement {
  const { paints } = useTheme();
  return (
    <Svg width={36} height={36}>
      <Circle cx={18} cy={18} r={18} fill={paints.blue} opacity={0.2} />
      <Circle cx={18} cy={18} r={8} fill={paints.blue} stroke={paints.white} strokeWidth={3} />
    </Svg>
  );
}
