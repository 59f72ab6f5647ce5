import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

const BODY = 'M50 7C61 7 68 10 69 22V78C69 89 63 92 50 92S31 89 31 78V22C32 10 39 7 50 7Z';

/** A free taxi on Home is drawn smaller than a car that the user is following. */
export const NEARBY_CAR_SIZE = 32;

/** Draws a car that points north, in a square that it can turn in without being clipped. */
export function CarFromAbove({ size = 44 }: { size?: number }): ReactElement {
  const { paints } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={BODY} fill="none" stroke={paints.ink} strokeWidth={9} opacity={0.14} />
      <Path
        d="M31 35L26 37M69 35L74 37"
        stroke={paints.steel}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d={BODY} fill={paints.white} stroke={paints.steel} strokeWidth={1.5} />
      <G fill={paints.glass}>
        <Path d="M35 31Q50 23 65 31L62 43Q50 40 38 43Z" />
        <Path d="M39 71Q50 73 61 71L63 80Q50 85 37 80Z" />
        <Path d="M33.5 38L36.5 47V67L33.5 74ZM66.5 38L63.5 47V67L66.5 74Z" />
      </G>
      <Rect x={40} y={46} width={20} height={22} rx={4} fill={paints.green} />
      <G fill="none" strokeWidth={3} strokeLinecap="round">
        <Path d="M35 16Q36 12 41 11M65 16Q64 12 59 11" stroke={paints.taxiPlate} />
        <Path d="M35 86Q37 88 41 89M65 86Q63 88 59 89" stroke={paints.tailLamp} />
      </G>
    </Svg>
  );
}
