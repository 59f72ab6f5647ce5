import { isOnOffer, type CarpoolRide, type User } from '@humraah/contract';

export type Obstacle = 'own' | 'full' | 'id_needed' | 'off_route' | 'too_few_seats';

/** Returns why this user cannot book these seats, or null if they can. The server checks again. */
export function findObstacle(
  ride: CarpoolRide,
  me: User | undefined,
  seats: number,
): Obstacle | null {
  if (ride.hosting) return 'own';
  if (ride.seatsLeft === 0) return 'full';
  if (ride.verifiedOnly && me && !me.idVerified) return 'id_needed';
  if (!ride.match) return 'off_route';
  if (seats > ride.seatsLeft) return 'too_few_seats';
  return null;
}

export function isYetToLeave(ride: CarpoolRide, now: Date): boolean {
  return isOnOffer(ride) && new Date(ride.departAt) > now;
}
