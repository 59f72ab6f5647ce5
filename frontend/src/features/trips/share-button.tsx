import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components';
import { t } from '@/i18n';
import { ShareSheet } from './share-sheet';
import type { TripButtonProps } from './trip-button';

export function ShareButton({
  tripRef,
  variant = 'tonal',
  compact,
}: TripButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = t('trips.share.button');
  return (
    <>
      <IconButton
        icon={Share2}
        variant={variant}
        label={label}
        caption={compact ? undefined : label}
        onPress={() => setIsOpen(true)}
      />
      <ShareSheet tripRef={tripRef} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
