import type { DriverState } from '@humraah/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Flame from 'lucide-react-native/icons/flame';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';

import { Button, Column, EmptyState, IconButton, MapScreen, Row, Screen } from '@/components';
import { CallConsentQuestion } from '@/features/calls/call-consent-question';
import { FareToCollect } from '@/features/driver/fare-to-collect';
import { UpiIdNeeded } from '@/features/money/upi-id-sheet';
import { PortraitNeeded } from '@/features/photos/portrait-needed';
import { QueryView } from '@/features/server-data/query-view';
import { TrackingReminder } from '@/features/tracking';
import { t } from '@/i18n';
import { ConsoleMap } from './components/console-map';
import { DutyStatus } from './components/duty-status';
import { Earnings } from './components/earnings';
import { NotificationsReminder } from './components/notifications-reminder';
import { VehicleChoice } from './components/vehicle-choice';
import { useDriverConsole, type DriverConsole } from './use-driver-console';

const MIN_MAP_HEIGHT = 160;

export function DriverConsolePage(): ReactElement {
  const page = useDriverConsole();
  const { query } = page;
  if (query.data && page.canDrive) return <Console state={query.data} page={page} />;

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
              onPress: page.openVerification,
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Console({ state, page }: { state: DriverState; page: DriverConsole }): ReactElement {
  const { online, tripId, vehicles } = state;

  return (
    <MapScreen
      renderMap={(covered) => <ConsoleMap padding={covered} />}
      top={
        // The button is in this row so that the map keeps its markers clear of it.
        <Row gap="sm" align="flex-start">
          <Column grow>
            <DutyStatus state={state} />
          </Column>
          <IconButton
            variant="floating"
            icon={Flame}
            label={t('busyAreas.title')}
            onPress={page.openBusyAreas}
          />
        </Row>
      }
      minMapHeight={MIN_MAP_HEIGHT}
      footer={
        <>
          {tripId && (
            <Button label={t('driver.console.backToTrip')} onPress={() => page.openTrip(tripId)} />
          )}
          <Button
            label={t(online ? 'driver.console.goOffline' : 'driver.console.goOnline')}
            icon={Power}
            variant={online || tripId ? 'secondary' : 'primary'}
            loading={page.isSwitching}
            disabled={!page.hasSignal}
            onPress={page.toggleOnline}
          />
        </>
      }
    >
      <TrackingReminder />
      {online && <NotificationsReminder />}
      <FareToCollect fare={page.fareToCollect} />
      {!online && page.lacksUpiId && <UpiIdNeeded message={t('driver.console.noUpiId')} />}
      {!online && <CallConsentQuestion caller="rider" />}
      <Earnings onOpen={page.openEarnings} />
      {page.vehicle && (
        <VehicleChoice
          vehicle={page.vehicle}
          choices={online || tripId ? [] : vehicles}
          onChoose={page.chooseVehicle}
        />
      )}
      {!online && <PortraitNeeded />}
      {page.permissionSheet}
    </MapScreen>
  );
}
