import { istDate, type HostProfile } from '@humraah/contract';
import type { Context } from '../../context';
import { countRidesGiven, listHostComments } from '../../dao/companion-dao';
import { getUser } from '../../dao/user-dao';
import { toPublicUser } from '../user/user-view';
import { findVisibleRide } from './get-rides';

const RECENT_COMMENTS = 10;
/** A passenger who has rung the host must not be able to publish the number, or to advertise. */
const CONTACT_DETAILS = /(\p{Nd}[\s().-]*){7}|https?:|www\.|\w@\w|\w\.(com|in|me|ly)\b/iu;

/** A profile is reached through a ride, so that nobody can look up a person who offers none. */
export async function getHostProfile(
  ctx: Context,
  viewerId: string,
  rideId: string,
): Promise<HostProfile> {
  const { hostId } = await findVisibleRide(ctx, viewerId, rideId);
  const [host, ridesGiven, comments] = await Promise.all([
    getUser(ctx.db, hostId),
    countRidesGiven(ctx.db, hostId),
    listHostComments(ctx.db, hostId, RECENT_COMMENTS),
  ]);
  return {
    host: toPublicUser(host),
    ridesGiven: ridesGiven.count,
    memberSince: monthOf(host.createdAt),
    comments: comments
      .filter(({ comment }) => !CONTACT_DETAILS.test(comment))
      .map(({ stars, comment, createdAt }) => ({ stars, comment, month: monthOf(createdAt) })),
  };
}

function monthOf(moment: Date): string {
  return istDate(moment).replace(/\d\d$/, '01');
}
