import type { ComponentProps } from 'react';

import type { IconButton } from '@/components';

/** What the round Chat, Share and Safety buttons take. */
export interface TripButtonProps {
  tripRef: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
  /** Leaves out the word under the circle. */
  compact?: boolean;
}
