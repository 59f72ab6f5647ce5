import type { DriverState } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { driverQuery, useFareToCollect } from '@/api/driver';
import { useMe } from '@/api/me';
import { Button, EmptyState, MapScreen, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { UpiIdNeeded } from '@/features/money/upi-id-sheet';
import { FareToCollect } from '@/features/driver/fare-to-collect';
import { OwnCarMap, TrackingReminder } from '@/features/tracking';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { DutyStatus } from './components/duty-status';
import { Earnings } from './components/earnings';
import { NotificationsReminder } from './components/notifications-reminder';
import { VehicleChoice } from './components/vehicle-choice';
import { useDuty } from './use-driver-console';

export function DriverConsolePage({ navigation }: ScreenProps<'DriverConsole'>): ReactElement {
  const query = useQuery(driverQuery);
  const state = query.data;
  // Someone whose approval lapsed while they were working must still be able to finish and stop.
  if (state && (state.vehicles.length > 0 || state.online || state.tripId)) {
    return <Console state={state} />;
  }

  return (
    <Screen title={t('driver.console.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={CarTaxiFront}
            tone="brand"
            title={t('driver.verify.title')}
            message={t('driver.verify.body')}
            action={{
              label: t('driver.verify.action'),
              onPress: () => navigation.navigate('Verification'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Console({ state }: { state: DriverState }): ReactElement {
  const navigation = useNavigation();
  const hasSignal = useIsOnline();
  const lacksUpiId = useMe().data?.upiId === null;
  const duty = useDuty(state);
  const unmarkedFare = useFareToCollect();
  const { online, tripId, vehicles } = state;

  return (
    <MapScreen
      renderMap={(covered) => <OwnCarMap padding={covered} />}
      top={<DutyStatus state={state} />}
      footer={
        <>
          {tripId && (
            <Button
              label={t('driver.console.backToTrip')}
              onPress={() => navigation.navigate('DriverTrip', { tripId }, { pop: true })}
            />
          )}
          <Button
            label={t(online ? 'driver.console.goOffline' : 'driver.console.goOnline')}
            icon={Power}
            variant={online || tripId ? 'secondary' : 'primary'}
            loading={duty.isSwitching}
            disabled={!hasSignal}
            onPress={duty.toggle}
          />
        </>
      }
    >
      <TrackingReminder />
      {online && <NotificationsReminder />}
      <FareToCollect fare={unmarkedFare} />
      {!online && lacksUpiId && <UpiIdNeeded message={t('driver.console.noUpiId')} />}
      <Earnings />
      {duty.vehicle && (
        <VehicleChoice
          vehicle={duty.vehicle}
          choices={online || tripId ? [] : vehicles}
          onChoose={duty.chooseVehicle}
        />
      )}
      {duty.permissionSheet}
    </MapScreen>
  );
}
