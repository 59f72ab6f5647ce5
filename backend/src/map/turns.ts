import type { DrivingStep } from '@humraah/contract';

type Turn = DrivingStep['turn'];

/**
 * Maps our turns to Valhalla's maneuver types. Ramps, exits, forks and merges all count as slight
 * turns.
 */
const MANEUVER_TYPES: [Turn, number[]][] = [
  ['start', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight_right', [9, 18, 20, 23, 37]],
  ['right', [10]],
  ['sharp_right', [11]],
  ['u_turn', [12, 13]],
  ['sharp_left', [14]],
  ['left', [15]],
  ['slight_left', [16, 19, 21, 24, 38]],
  ['roundabout', [26, 27]],
];

export function toTurn(maneuverType: number): Turn {
  return MANEUVER_TYPES.find(([, types]) => types.includes(maneuverType))?.[0] ?? 'straight';
}
