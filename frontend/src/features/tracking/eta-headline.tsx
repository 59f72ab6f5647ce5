import type { Eta } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useFreshEta } from '@/api/tracking';
import { t } from '@/i18n';
import { formatDistance, formatDuration, formatTime } from '@/i18n/format';
import { Column } from '@/components/column';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';

const THERE_M = 100;

interface EtaHeadlineProps {
  tripId: string;
  /** Shown while there is no ETA. */
  fallback: string;
}

export function EtaHeadline({ tripId, fallback }: EtaHeadlineProps): ReactElement {
  const eta = useFreshEta(tripId);
  // The stage is announced, and not each minute that passes.
  useAnnouncement(eta && eta.distanceM <= THERE_M ? wordHeadline(eta) : fallback);
  return (
    <Column>
      <Text role="heading" variant="headline">
        {eta ? wordHeadline(eta) : fallback}
      </Text>
      {eta && eta.distanceM > THERE_M ? (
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

function wordHeadline({ target, etaS, distanceM }: Eta): string {
  if (distanceM <= THERE_M) return t(`tracking.eta.there.${target}`);
  return t(`tracking.eta.in.${target}`, { duration: formatDuration(etaS) });
}
