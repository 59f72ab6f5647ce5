import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';

import { useTheme } from '@/theme';

/** Draws only the dark squares. The caller adds the white background and margin for scanners. */
export function QrCode({ value, size }: { value: string; size: number }): ReactElement {
  const { paints } = useTheme();
  const squares = useMemo(() => toQR(value), [value]);
  const side = Math.sqrt(squares.length);
  const outlines = Array.from(squares, (isDark, idx) =>
    isDark ? `M${idx % side} ${Math.floor(idx / side)}h1v1h-1z` : '',
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Path d={outlines.join('')} fill={paints.ink} />
    </Svg>
  );
}
