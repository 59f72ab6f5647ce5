import { formatRupees, type TaxiTrip } from '@humraah/contract';
import Flag from 'lucide-react-native/icons/flag';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { Button, Card, Column, DetailRow, Divider, Notice, RouteRail, Screen } from '@/components';
import { Outcome } from '@/components/outcome';
import { SafetyAfterTaxi } from '@/features/sos/safety-after-trip';
import { FareLines } from '@/features/taxi/fare-lines';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import type { PendingEnd } from '@/store/stored-shapes';
import type { StepAction } from '../use-driver-trip';

interface EndPendingProps {
  trip: TaxiTrip;
  end: PendingEnd;
  send: StepAction;
}

/** Shows a trip that was ended on this phone, until the server receives that and makes the bill. */
export function EndPending({ trip, end, send }: EndPendingProps): ReactElement {
  const isOnline = useIsOnline();
  const { at, tollsPaise = 0 } = end;

  return (
    <Screen
      title={t('driver.trip.title')}
      footer={
        isOnline && (
          <Button
            variant="secondary"
            label={t('driver.pending.sendNow')}
            loading={send.isPending}
            onPress={send.run}
          />
        )
      }
    >
      <Outcome
        icon={Flag}
        tone="brand"
        title={t('driver.pending.title', { time: formatTime(at) })}
        highlight={t('driver.pending.about', {
          fare: formatRupees(trip.fareEstimatePaise + tollsPaise),
        })}
        message={t('driver.pending.body')}
      />
      {!isOnline && <Notice tone="warning" icon={WifiOff} message={t('driver.pending.offline')} />}
      <SafetyAfterTaxi trip={trip} />
      <Card>
        <Column gap="md">
          <RouteRail stops={trip.stops} compact />
          <Divider />
          <FareLines trip={trip} />
          {tollsPaise > 0 && (
            <DetailRow label={t('money.kind.tolls')} value={`+${formatRupees(tollsPaise)}`} />
          )}
          <DetailRow
            label={t('taxi.trip.payment')}
            value={t(`common.paymentMethod.${trip.paymentMethod}`)}
          />
        </Column>
      </Card>
    </Screen>
  );
}
