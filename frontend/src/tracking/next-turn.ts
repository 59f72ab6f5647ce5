import type { Directions, DrivingStep, RouteLine } from '@humraah/contract';

const ARRIVED_M = 40;

export interface NextTurn {
  step: DrivingStep | undefined;
  toTurnM: number;
  leftM: number;
  leftS: number;
  hasArrived: boolean;
}

/** What lies ahead of a car that is `alongM` into its directions, whose polyline is `line`. */
export function findNextTurn(
  { steps, durationS }: Pick<Directions, 'steps' | 'durationS'>,
  line: RouteLine,
  alongM: number,
): NextTurn {
  const lengthM = line.at(-1)?.alongM ?? 0;
  const placeOf = ({ turn, startIdx }: DrivingStep): number =>
    turn === 'arrive' ? lengthM : (line[startIdx]?.alongM ?? lengthM);

  const step = steps.find((each) => placeOf(each) > alongM);
  const leftM = lengthM - alongM;
  return {
    step,
    toTurnM: step ? placeOf(step) - alongM : leftM,
    leftM,
    leftS: (durationS * leftM) / Math.max(lengthM, 1),
    hasArrived: leftM <= ARRIVED_M,
  };
}
