import type { CommuteLeg } from '@humraah/contract';
import type { ReactElement } from 'react';

import { IconTile } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { signOf } from './describe-leg';

/** Shows a leg's host, or a sign of how it stands if it has none. */
export function LegPicture({ leg, size }: { leg: CommuteLeg; size: number }): ReactElement {
  if (leg.seat) return <UserAvatar user={leg.seat.host} size={size} />;
  return <IconTile {...signOf(leg)} size={size} round />;
}
