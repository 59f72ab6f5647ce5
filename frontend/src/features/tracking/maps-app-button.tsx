import { decodePolyline, type LatLon } from '@humraah/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { t } from '@/i18n';
import { openDirections } from './open-directions';
import type { Guidance } from './use-guidance';

interface MapsAppButtonProps {
  guidance: Guidance;
  /** The maps app is sent to this stop if our own directions have not loaded. */
  stop: LatLon;
}

export function MapsAppButton({ guidance, stop }: MapsAppButtonProps): ReactElement {
  // Our directions end at the stop's roadside point, which is where the rider is told to wait.
  const findGoal = (): LatLon => decodePolyline(guidance.directions?.polyline ?? '').at(-1) ?? stop;
  return (
    <IconButton
      variant="floating"
      size="large"
      icon={Navigation}
      label={t('tracking.guidance.openMapsApp')}
      onPress={() => void openDirections(findGoal(), 'driving')}
    />
  );
}
