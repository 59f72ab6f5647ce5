/**
 * Pairs of distance and elapsed time from the start of a route to its end. The speed between two
 * neighbouring pairs is nearly constant.
 */
export type Timeline = [alongM: number, elapsedS: number][];

/**
 * Returns the seconds from departure to a distance along the route, clamped to the route's ends.
 */
export function secondsAt(timeline: Timeline, alongM: number): number {
  let [fromM, fromS] = [0, 0];
  if (alongM <= 0) return 0;
  for (const [toM, toS] of timeline) {
    if (alongM < toM) return Math.round(fromS + ((toS - fromS) * (alongM - fromM)) / (toM - fromM));
    [fromM, fromS] = [toM, toS];
  }
  return fromS;
}

const TOLERANCE_S = 10;

/**
 * Drops every mark whose time can be interpolated from the remaining ones to within ten seconds.
 */
export function compactTimeline(marks: Timeline): Timeline {
  const kept: Timeline = [[0, 0]];
  let [keptM, keptS] = [0, 0];
  let [lastM, lastS] = [0, 0];
  // This is the range of paces, in seconds per metre from the last kept mark, that fits every mark
  // skipped since then.
  let [minPace, maxPace] = [-Infinity, Infinity];

  for (const [alongM, elapsedS] of marks) {
    const pace = (elapsedS - keptS) / (alongM - keptM);
    if (pace < minPace || pace > maxPace) {
      kept.push([Math.round(lastM), Math.round(lastS)]);
      [keptM, keptS] = [lastM, lastS];
      [minPace, maxPace] = [-Infinity, Infinity];
    }
    minPace = Math.max(minPace, (elapsedS - TOLERANCE_S - keptS) / (alongM - keptM));
    maxPace = Math.min(maxPace, (elapsedS + TOLERANCE_S - keptS) / (alongM - keptM));
    lastM = alongM;
    lastS = elapsedS;
  }
  kept.push([Math.round(lastM), Math.round(lastS)]);
  return kept;
}
