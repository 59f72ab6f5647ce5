import { addIstDays, istDate, istMoment, type Commute } from '@humraah/contract';
import { max } from 'date-fns/max';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button, Row, Sheet, SwitchRow } from '@/components';
import { MomentField } from '@/features/carpool/moment-field';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';

const SUGGESTED_DAYS = 7;

/** Starts from the commute's pause if it has one, because a new pause replaces it. */
export function PauseSheet({
  commute,
  onClose,
}: {
  commute: Commute;
  onClose: () => void;
}): ReactElement {
  const { id, pause: current } = commute;
  const isOnline = useIsOnline();
  const today = istMoment(istDate(useNow(60_000)));
  const [from, setFrom] = useState(
    current ? max([istMoment(current.from), today]) : addIstDays(today, 1),
  );
  const [pickedUntil, setUntil] = useState(
    current?.until ? istMoment(current.until) : addIstDays(today, SUGGESTED_DAYS),
  );
  const [isOpenEnded, setIsOpenEnded] = useState(false);
  const until = max([from, pickedUntil]);
  const pause = useAction(
    () => api.pauseCommute({ id, from: istDate(from), until: isOpenEnded ? null : istDate(until) }),
    { onSuccess: onClose },
  );

  return (
    <Sheet
      visible
      title={t('commutes.pause.title')}
      subtitle={t('commutes.pause.hint')}
      onClose={onClose}
    >
      <Row gap="md" align="flex-end">
        <MomentField
          part="date"
          label={t('commutes.pause.from')}
          value={from}
          minimumDate={today}
          onChange={setFrom}
        />
        {!isOpenEnded && (
          <MomentField
            part="date"
            label={t('commutes.pause.until')}
            value={until}
            minimumDate={from}
            onChange={setUntil}
          />
        )}
      </Row>
      <SwitchRow
        label={t('commutes.pause.openEnded')}
        value={isOpenEnded}
        onChange={setIsOpenEnded}
      />
      <OfflineReason />
      <Button
        label={t('commutes.pause.confirm')}
        loading={pause.isPending}
        disabled={!isOnline}
        onPress={() => pause.mutate()}
      />
    </Sheet>
  );
}
