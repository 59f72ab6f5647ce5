import { istMoment, type Commute } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { Overlay } from '../use-commute';
import { LegSheet } from './leg-sheet';
import { PauseSheet } from './pause-sheet';

interface CommuteOverlayProps {
  commute: Commute;
  overlay: Overlay;
  onClose: () => void;
}

export function CommuteOverlay({
  commute,
  overlay,
  onClose,
}: CommuteOverlayProps): ReactElement | null {
  const { id } = commute;
  switch (overlay.kind) {
    case 'leg': {
      const leg = commute.legs.find((each) => each.id === overlay.legId);
      return leg ? <LegSheet commute={commute} leg={leg} onClose={onClose} /> : null;
    }
    case 'pause':
      return <PauseSheet commute={commute} onClose={onClose} />;
    case 'skipDay':
      return (
        <ConfirmAction
          title={t('commutes.skipDay.title', { date: formatDate(istMoment(overlay.date)) })}
          message={t('commutes.skipDay.message')}
          confirmLabel={t('commutes.skipDay.confirm')}
          run={() => api.skipCommuteDay({ id, date: overlay.date })}
          onClose={onClose}
        />
      );
    case 'stop':
      return (
        <ConfirmAction
          destructive
          title={t('commutes.stop.title')}
          message={t('commutes.stop.message')}
          confirmLabel={t('commutes.stop.confirm')}
          run={() => api.stopCommute({ id })}
          onClose={onClose}
        />
      );
  }
}
