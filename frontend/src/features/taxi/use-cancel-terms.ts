import { formatRupees, type TaxiTrip } from '@humraah/contract';

import { useRules } from '@/api/config';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/format';

/** What cancelling costs this second, and a sentence that says so. */
export function useCancelTerms({ freeCancelUntil }: TaxiTrip): {
  feePaise: number;
  summary: string;
} {
  const { cancelFeePaise } = useRules().taxi;
  const now = useNow(1000);
  if (!freeCancelUntil || cancelFeePaise === 0)
    return { feePaise: 0, summary: t('taxi.cancel.free') };

  const fee = formatRupees(cancelFeePaise);
  const freeForS = (Date.parse(freeCancelUntil) - now.getTime()) / 1000;
  if (freeForS < 0) return { feePaise: cancelFeePaise, summary: t('taxi.cancel.costs', { fee }) };
  return {
    feePaise: 0,
    summary: t('taxi.cancel.freeFor', { time: formatCountdown(freeForS), fee }),
  };
}
