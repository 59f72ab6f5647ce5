import { addSeconds } from 'date-fns/addSeconds';
import type { RideTerms } from '../../dao/ride-dao';
import { secondsAt } from '../../map/timeline';

/** Returns the time at which the car is expected this far along its route. */
export function timeAt(
  { departAt, course }: Pick<RideTerms, 'departAt' | 'course'>,
  alongM: number,
): string {
  return addSeconds(departAt, secondsAt(course.timeline, alongM)).toISOString();
}
