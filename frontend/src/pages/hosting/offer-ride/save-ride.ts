import type { CarpoolRide, RideOffer } from '@humraah/contract';

import { api } from '@/api/api';
import type { SeriesScope } from '@/features/hosting/series-scope';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

interface SavedRide {
  ride: CarpoolRide;
  message: string;
}

export async function publishRide(offer: RideOffer, count: number): Promise<SavedRide> {
  return { ride: await api.offerRide(offer), message: t('hosting.offer.published', { count }) };
}

export async function saveEdit(
  id: string,
  offer: RideOffer,
  scope: SeriesScope,
): Promise<SavedRide> {
  const saved = t('hosting.edit.saved');
  if (scope === 'one') return { ride: await api.changeRide({ ...offer, id }), message: saved };

  const { ride, unchangedDepartures } = await api.changeFollowingRides({ ...offer, id });
  const dates = unchangedDepartures.map((at) => formatDate(at));
  const unchanged = { count: dates.length, first: dates[0] ?? '', last: dates.at(-1) ?? '' };
  return { ride, message: dates.length > 0 ? t('series.edit.unchanged', unchanged) : saved };
}
