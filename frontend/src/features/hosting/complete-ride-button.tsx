import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { Button } from '@/components';
import { t } from '@/i18n';
import { CompleteRideDialog } from './complete-ride-dialog';
import type { RideButtonProps } from './start-ride-button';

export function CompleteRideButton({
  ride,
  onDone,
  disabled,
  ...button
}: RideButtonProps & { disabled?: boolean }): ReactElement {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        {...button}
        icon={Flag}
        label={t('hosting.complete.open')}
        disabled={disabled || !isOnline}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <CompleteRideDialog ride={ride} onDone={onDone} onCancel={() => setIsAsking(false)} />
      )}
    </>
  );
}
