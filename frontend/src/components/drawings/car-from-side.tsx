import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { CAR_SHAPES } from './car-shapes';

const ROAD_Y = 74;

interface CarFromSideProps {
  vehicleClass: keyof typeof CAR_SHAPES;
  /** The drawing is half as high as it is wide. */
  width?: number;
}

export function CarFromSide({ vehicleClass, width = 80 }: CarFromSideProps): ReactElement {
  const { paints } = useTheme();
  const car = CAR_SHAPES[vehicleClass];
  const paint = paints[car.paint];
  const [rearX, frontX] = car.wheelXs;
  return (
    <Svg width={width} height={width / 2} viewBox="0 0 160 80">
      <Ellipse
        cx={80}
        cy={ROAD_Y}
        rx={(frontX - rearX) * 0.82}
        ry={3}
        fill={paints.steel}
        opacity={0.25}
      />
      <Path d={car.body} fill={paint} />
      <Path d={car.windows} fill={paints.glass} />
      <Path d={car.pillars} stroke={paint} strokeWidth={3} />
      <Path
        d={car.seams}
        fill="none"
        stroke={paints.ink}
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.28}
      />
      <Path d={car.trim} fill={paints.trim} />
      <Path d={car.headlamp} fill={paints.headlamp} />
      <Path d={car.tailLamp} fill={paints.tailLamp} />
      {car.wheelXs.map((x) => (
        <G key={x} transform={`translate(${x} ${ROAD_Y - car.wheelRadius})`}>
          <Circle r={car.wheelRadius} fill={paints.ink} stroke={paints.trim} strokeWidth={1.5} />
          <Circle r={car.wheelRadius * 0.56} fill={paints.silver} />
          <Circle r={2} fill={paints.steel} />
        </G>
      ))}
    </Svg>
  );
}
