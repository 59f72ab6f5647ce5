import type { LatLon } from '@humraah/contract';

import { showToast } from '@/components/toast';
import { device } from '@/device/current';
import type { TravelMode } from '@/device/device';
import { t } from '@/i18n';

/** Opens directions in the phone's maps app, or says that none is installed. */
export async function openDirections(to: LatLon, mode: TravelMode): Promise<void> {
  const hasOpened = await device().links.openDirections(to, mode);
  if (!hasOpened) showToast(t('tracking.guidance.noMapsApp'));
}
