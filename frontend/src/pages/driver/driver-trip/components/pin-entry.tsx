import type { TaxiTrip } from '@humraah/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Column, Row, Text } from '@/components';
import { device } from '@/device/current';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/format';
import { useStyles } from '../driver-trip.style';
import { Keypad } from './keypad';

const PIN_LENGTH = 4;

/** The last digit sends the PIN. A wrong one clears the boxes for the next try. */
export function PinEntry({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const now = useNow(1000);
  const [pin, setPin] = useState('');
  const start = useAction(api.startTaxiTrip, {
    onSuccess: () => device().haptics.play('success'),
    onError: () => {
      device().haptics.play('error');
      setPin('');
    },
  });

  const lockedForS = trip.pinLockedUntil
    ? (Date.parse(trip.pinLockedUntil) - now.getTime()) / 1000
    : 0;
  const problem = describeProblem(start.error, lockedForS);
  useAnnouncement(start.error && describeFailure(start.error));

  function addDigit(digit: string): void {
    const typed = pin + digit;
    device().haptics.play('selection');
    setPin(typed);
    if (typed.length === PIN_LENGTH) start.mutate({ id: trip.id, pin: typed });
    else start.reset();
  }

  return (
    <Column gap="sm">
      <Row
        gap="md"
        justify="center"
        accessible
        aria-label={t('driver.pin.entered', { count: pin.length })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, idx) => (
          <View
            key={idx}
            style={[
              styles.pinBox,
              idx === pin.length && styles.nextPinBox,
              problem !== null && styles.wrongPinBox,
            ]}
          >
            <Text variant="display">{pin[idx]}</Text>
          </View>
        ))}
      </Row>
      <View style={styles.pinMessage}>
        {start.isPending && <ActivityIndicator aria-label={t('common.loading')} />}
        {problem !== null && (
          <Text role="alert" variant="label" color="danger" align="center">
            {problem}
          </Text>
        )}
      </View>
      <Keypad
        onDigit={addDigit}
        onErase={() => setPin(pin.slice(0, -1))}
        disabled={pin.length === PIN_LENGTH || lockedForS > 0}
      />
    </Column>
  );
}

function describeProblem(error: Error | null, lockedForS: number): string | null {
  if (lockedForS > 0) return t('driver.pin.locked', { time: formatCountdown(lockedForS) });
  return error && !isRefusal(error, 'pin_locked') ? describeFailure(error) : null;
}
