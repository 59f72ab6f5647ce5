import type { ComponentProps } from 'react';

import type { IconButton } from '@/components';

/** The round Chat, Share and Safety buttons all take these props. */
export interface TripButtonProps {
  tripRef: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
  /** Leaves out the caption under the button. */
  compact?: boolean;
}
