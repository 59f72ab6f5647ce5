import type { Eta } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useFreshEta } from '@/api/tracking';
import { Column } from '@/components/column';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { formatDistance, formatDuration, formatTime } from '@/i18n/format';

const ARRIVED_WITHIN_M = 100;

interface EtaHeadlineProps {
  tripId: string;
  /** This text is shown while there is no ETA. */
  fallback: string;
  /** Use `row` when a booked time leads above it. */
  variant?: 'headline' | 'row';
}

export function EtaHeadline({
  tripId,
  fallback,
  variant = 'headline',
}: EtaHeadlineProps): ReactElement {
  const eta = useFreshEta(tripId);
  // A screen reader announces each stage of the trip, but not each change of the ETA.
  useAnnouncement(eta && eta.distanceM <= ARRIVED_WITHIN_M ? formatHeadline(eta) : fallback);
  return (
    <Column>
      <Text role="heading" variant={variant}>
        {eta ? formatHeadline(eta) : fallback}
      </Text>
      {eta && eta.distanceM > ARRIVED_WITHIN_M ? (
        <Text color="textSecondary">
          {t(eta.target === 'pickup' ? 'tracking.eta.away' : 'tracking.eta.toGo', {
            distance: formatDistance(eta.distanceM),
            time: formatTime(addSeconds(eta.at, eta.etaS)),
          })}
        </Text>
      ) : null}
    </Column>
  );
}

function formatHeadline({ target, etaS, distanceM }: Eta): string {
  if (distanceM <= ARRIVED_WITHIN_M) return t(`tracking.eta.there.${target}`);
  return t(`tracking.eta.in.${target}`, { duration: formatDuration(etaS) });
}
