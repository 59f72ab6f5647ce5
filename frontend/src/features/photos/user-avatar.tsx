import type { PublicUser } from '@humraah/contract';
import type { ReactElement } from 'react';

import { photoSource } from '@/api/photo-source';
import { Avatar } from '@/components/avatar';

interface UserAvatarProps {
  user: Pick<PublicUser, 'name' | 'photoUrl' | 'idVerified'>;
  size?: number;
}

/** Shows a user's portrait or initials, with a tick if their ID is verified. */
export function UserAvatar({ user, size }: UserAvatarProps): ReactElement {
  return (
    <Avatar
      name={user.name}
      source={photoSource(user.photoUrl)}
      verified={user.idVerified}
      size={size}
    />
  );
}
