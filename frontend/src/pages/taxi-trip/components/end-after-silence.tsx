import type { TaxiTrip } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { api } from '../../../api/api';
import { useRules } from '../../../api/config';
import { useIsOnline } from '../../../api/connection';
import { showFailure } from '../../../api/describe-failure';
import { setTaxiTrip } from '../../../api/taxi';
import { useSilenceS } from '../../../api/tracking';
import { useAction } from '../../../api/use-action';
import { ConfirmDialog, Notice } from '../../../components';
import { useNow } from '../../../hooks/use-now';
import { t } from '../../../i18n';

/** Lets the rider end a trip whose driver's phone has gone quiet. */
export function EndAfterSilence({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const { abandonedAfterS } = useRules().taxi;
  const isOnline = useIsOnline();
  const riddenS = (useNow(1000).getTime() - Date.parse(trip.startedAt ?? trip.createdAt)) / 1000;
  const silenceS = Math.min(useSilenceS(trip.id) ?? riddenS, riddenS);
  const [isConfirming, setIsConfirming] = useState(false);
  const end = useAction(api.endTaxiTrip, {
    onSuccess: setTaxiTrip,
    onError: (error) => {
      setIsConfirming(false);
      showFailure(error);
    },
  });

  // With no signal of our own, the silence says nothing about the driver.
  if (!isOnline || silenceS < abandonedAfterS) return null;
  return (
    <>
      <Notice
        tone="neutral"
        message={t('taxi.silence.body')}
        action={{ label: t('taxi.silence.end'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('taxi.silence.confirmTitle')}
        message={t('taxi.silence.confirmBody')}
        confirmLabel={t('taxi.silence.end')}
        cancelLabel={t('common.notNow')}
        loading={end.isPending}
        onConfirm={() => end.mutate({ id: trip.id })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
