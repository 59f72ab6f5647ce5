import type { Place } from '@humraah/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { Button, showToast } from '../../../components';
import { device } from '../../../device/current';
import { t } from '../../../i18n';

export function DirectionsButton({ to }: { to: Place }): ReactElement {
  async function open(): Promise<void> {
    const didOpen = await device().links.openDirections(to);
    if (!didOpen) showToast(t('carpool.booking.noMapsApp'), { kind: 'error' });
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={Navigation}
      label={t('carpool.booking.directions')}
      onPress={() => void open()}
    />
  );
}
