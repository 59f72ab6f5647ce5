import { formatRupees, type TaxiTrip } from '@humraah/contract';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { api } from '@/api/api';
import { useRules } from '@/api/config';
import { useAction } from '@/api/use-action';
import { Button, Column, ConfirmDialog, Notice, Row, Text } from '@/components';
import { askForFixIfOverdue, flushPings } from '@/features/tracking';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/format';
import { useStyles } from '../driver-trip.style';

/** Shows how long the driver has waited at the pickup, and when they may report a no-show. */
export function Waiting({ trip }: { trip: TaxiTrip }): ReactElement {
  const styles = useStyles();
  const { noShowWaitS } = useRules().taxi;
  const nowMs = useNow(1000).getTime();
  if (!trip.noShowFrom) return <Notice tone="warning" message={t('driver.waiting.moveCloser')} />;

  const noShowInS = (Date.parse(trip.noShowFrom) - nowMs) / 1000;
  const waitedS = Math.max(0, Math.floor(noShowWaitS - noShowInS));

  return (
    <View style={styles.waiting}>
      <Row gap="md">
        <Column grow>
          <Text variant="section" color="warning">
            {t('driver.waiting.title', { name: trip.rider.name })}
          </Text>
          {noShowInS > 0 && (
            <Text variant="caption" color="text">
              {t('driver.waiting.noShowIn', { time: formatCountdown(noShowInS) })}
            </Text>
          )}
        </Column>
        <Text role="timer" variant="hero" color="warning" style={styles.stopwatch}>
          {formatCountdown(waitedS)}
        </Text>
      </Row>
      {noShowInS <= 0 && <NoShowButton trip={trip} />}
    </View>
  );
}

function NoShowButton({ trip }: { trip: TaxiTrip }): ReactElement {
  const fee = formatRupees(useRules().taxi.cancelFeePaise);
  const [isAsking, setIsAsking] = useState(false);
  const cancel = useAction(async () => {
    // The server checks the wait against the driver's pings, so the latest ones are sent first.
    await askForFixIfOverdue();
    await flushPings();
    return api.cancelTaxiTrip({ id: trip.id, reason: 'rider_no_show' });
  });

  return (
    <>
      <Button
        label={t('driver.waiting.noShow')}
        icon={UserX}
        variant="secondary"
        size="small"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={UserX}
        title={t('driver.waiting.noShowTitle')}
        message={t('driver.waiting.noShowBody', { name: trip.rider.name, fee })}
        confirmLabel={t('driver.waiting.noShowConfirm')}
        cancelLabel={t('driver.waiting.keepWaiting')}
        destructive
        loading={cancel.isPending}
        onConfirm={() => cancel.mutate()}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
