import type { CommuteLeg } from '@humraah/contract';
import { api } from '@humraah/frontend/src/api/api';
import { showFailure } from '@humraah/frontend/src/api/describe-failure';
import { serverNow } from '@humraah/frontend/src/clock/server-clock';
import { MenuGroup, MenuRow } from '@humraah/frontend/src/components';
import { formatDayTime } from '@humraah/frontend/src/i18n/format';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, useState, type ReactElement } from 'react';

import { advanceClock, haveHostCancel } from '../dev-server';

const MINUTES_BEFORE = 20;

async function findNextSeat(): Promise<CommuteLeg | undefined> {
  const { items } = await api.listCommutes();
  return items
    .flatMap(({ legs }) => legs)
    .find(({ seat }) => seat?.isConfirmed && new Date(seat.boardAt) > serverNow());
}

async function cancelShortlyBefore(bookingId: string, boardAt: string): Promise<void> {
  const untilS = (Date.parse(boardAt) - serverNow().getTime()) / 1000;
  await advanceClock(Math.max(0, untilS - MINUTES_BEFORE * 60));
  await haveHostCancel(bookingId);
}

/** This shows once the signed-in person's commute has a confirmed seat. */
export function CommuteSection({ onDone }: { onDone: () => void }): ReactElement | null {
  const [leg, setLeg] = useState<CommuteLeg>();
  useEffect(() => {
    findNextSeat().then(setLeg, () => undefined);
  }, []);

  const { bookingId, seat } = leg ?? {};
  if (!bookingId || !seat) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon={CalendarX}
        tone="danger"
        label="My commute’s host cancels"
        caption={`Skips to ${MINUTES_BEFORE} minutes before the seat: ${formatDayTime(seat.boardAt)}`}
        onPress={() => {
          onDone();
          cancelShortlyBefore(bookingId, seat.boardAt).catch(showFailure);
        }}
      />
    </MenuGroup>
  );
}
