import type { Context } from '../../context';
import { saveProgress, type Progress, type TrackedTrip } from '../../dao/tracked-trip-dao';

export interface ProgressReport {
  /** This is the trip as it stands with the progress saved. */
  trip: TrackedTrip;
  /** This is where the trip stood before. It is absent when the car passed no new waypoint. */
  advancedFrom?: Progress;
}

/** Saves how far a car has come, unless the stored trip is already that far. */
export async function recordProgress(
  ctx: Context,
  trip: TrackedTrip,
  { nextStopIdx, passedM }: Progress,
): Promise<ProgressReport> {
  if (nextStopIdx === trip.nextStopIdx && passedM === trip.passedM) return { trip };
  if (!(await saveProgress(ctx.db, trip, { nextStopIdx, passedM }))) return { trip };
  return { trip: { ...trip, nextStopIdx, passedM }, advancedFrom: trip };
}
