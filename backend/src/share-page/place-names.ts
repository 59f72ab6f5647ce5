import { FRAME_HEIGHT_PX, FRAME_WIDTH_PX } from '../map/streets/frame';
import type { Point } from '../map/streets/tile-grid';

const MAX_NAMES = 10;
const LETTER_WIDTH_PX = 6;
const GAP_PX = 16;
/** A name that is in the way is tried above and below its place, and then off to each corner. */
const SHIFTS_PX = [
  { x: 0, y: 0 },
  ...[0, 24, -24].flatMap((x) => [
    { x, y: -22 },
    { x, y: 22 },
  ]),
];

interface Name extends Point {
  label: string;
}

/** Places the first few names that fit in the frame without covering an obstacle or each other. */
export function placeNames(names: Name[], obstacles: Point[]): Name[] {
  const placed: Name[] = [];
  for (const name of names) {
    const choices = SHIFTS_PX.map((shift) => ({
      label: name.label,
      x: Math.round(name.x + shift.x),
      y: Math.round(name.y + shift.y),
    }));
    const clear = choices.find((choice) => isClear(choice, placed, obstacles));
    if (clear) placed.push(clear);
    if (placed.length === MAX_NAMES) break;
  }
  return placed;
}

function isClear(name: Name, placed: Name[], obstacles: Point[]): boolean {
  const { x, y } = name;
  const halfWidth = halfWidthOf(name);
  const isNear = (other: Point, roomX: number, roomY: number): boolean =>
    Math.abs(other.x - x) < halfWidth + roomX && Math.abs(other.y - y) < GAP_PX + roomY;
  return (
    Math.abs(x - FRAME_WIDTH_PX / 2) < FRAME_WIDTH_PX / 2 - halfWidth &&
    Math.abs(y - FRAME_HEIGHT_PX / 2) < FRAME_HEIGHT_PX / 2 - 2 * GAP_PX &&
    !placed.some((other) => isNear(other, halfWidthOf(other), GAP_PX)) &&
    !obstacles.some((other) => isNear(other, 0, 0))
  );
}

function halfWidthOf({ label }: Name): number {
  return (label.length * LETTER_WIDTH_PX) / 2 + GAP_PX / 2;
}
