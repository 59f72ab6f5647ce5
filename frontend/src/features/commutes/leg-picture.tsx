import type { CommuteLeg } from '@humraah/contract';
import type { ReactElement } from 'react';

import { IconTile } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { signOf } from './describe-leg';

/** Shows the host of a confirmed seat, and otherwise a sign of how the leg stands. */
export function LegPicture({ leg, size }: { leg: CommuteLeg; size: number }): ReactElement {
  if (leg.seat?.isConfirmed) return <UserAvatar user={leg.seat.host} size={size} />;
  return <IconTile {...signOf(leg)} size={size} round />;
}
