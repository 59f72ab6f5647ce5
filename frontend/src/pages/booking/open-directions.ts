import type { Place } from '@humraah/contract';

import { showToast } from '../../components';
import { device } from '../../device/current';
import { t } from '../../i18n';

export async function openDirections(to: Place): Promise<void> {
  const didOpen = await device().links.openDirections(to, 'walking');
  if (!didOpen) showToast(t('tracking.guidance.noMapsApp'));
}
