import type { PublicUser, User } from '@humraah/contract';
import type { PublicUserRow, UserRow } from '../../dao/user-dao';

export function toPublicUser(user: PublicUserRow): PublicUser {
  return {
    id: user.id,
    name: user.name,
    photoUrl: user.photoId && `/photos/${user.photoId}`,
    ratingAvg: user.ratingCount === 0 ? 0 : user.ratingSum / user.ratingCount,
    ratingCount: user.ratingCount,
    idVerified: user.idVerified,
  };
}

export function toUser(user: UserRow): User {
  const roles: User['roles'] = ['rider', 'passenger'];
  if (user.verificationStatus === 'approved') roles.push('driver', 'host');
  if (user.isVerifier) roles.push('verifier');

  return {
    ...toPublicUser(user),
    phone: user.phone ?? '',
    roles,
    verificationStatus: user.verificationStatus,
    walletBalancePaise: user.walletBalancePaise,
    upiId: user.upiId,
    defaultPaymentMethod: user.defaultPaymentMethod,
    allowsCalls: user.allowsCalls,
    womanRecord: user.womanRecord,
    suspendedReason: user.suspendedReason,
    deletedAt: user.deletedAt?.toISOString() ?? null,
  };
}
