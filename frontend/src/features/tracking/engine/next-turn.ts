import type { Directions, DrivingStep, RouteLine } from '@humraah/contract';

const ARRIVED_M = 40;
/** A second turn this soon could be missed between two fixes. */
const CLOSE_TURN_M = 120;

export interface NextTurn {
  step: DrivingStep | undefined;
  /** The turn after that, if it comes close behind. */
  closeStep: DrivingStep | undefined;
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

  const [step, following] = steps.filter((each) => placeOf(each) > alongM);
  const leftM = lengthM - alongM;
  return {
    step,
    closeStep: step && step.distanceM <= CLOSE_TURN_M ? following : undefined,
    toTurnM: step ? placeOf(step) - alongM : leftM,
    leftM,
    leftS: (durationS * leftM) / Math.max(lengthM, 1),
    hasArrived: leftM <= ARRIVED_M,
  };
}
