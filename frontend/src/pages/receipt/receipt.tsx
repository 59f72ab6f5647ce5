import { formatPlate, formatRupees, type TaxiTrip } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useTaxiTrip } from '../../api/taxi';
import {
  Button,
  Divider,
  IconTile,
  MenuGroup,
  MenuRow,
  QueryView,
  Screen,
  Text,
  Ticket,
} from '../../components';
import { PaymentPanel } from '../../components/money';
import { FareLines } from '../../components/taxi/fare-lines';
import { openQuote } from '../../components/taxi/open-quote';
import { TripRail } from '../../components/taxi/trip-rail';
import { RatingCard, ReportsSection } from '../../components/trips';
import { nameOf } from '../../components/trips/names';
import { ShareTaxiReceipt } from '../../components/trips/share-taxi-receipt';
import { t } from '../../i18n';
import { formatFullDate } from '../../i18n/format';
import type { ScreenProps } from '../../router/routes';

export function ReceiptPage({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const query = useTaxiTrip(route.params.tripId);
  const isUnpaid = query.data?.payments.some(({ status }) => status === 'pending') ?? false;
  return (
    <Screen
      title={t('taxi.receipt.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          variant={isUnpaid ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }
    >
      <QueryView query={query}>
        {(trip) => (
          <>
            {isUnpaid && <PaymentPanel tripRef={trip.id} payments={trip.payments} isMainAction />}
            <RatingCard tripRef={trip.id} />
            <FareTicket trip={trip} />
            {!isUnpaid && <PaymentPanel tripRef={trip.id} payments={trip.payments} />}
            <MenuGroup>
              <MenuRow
                icon={Undo2}
                label={t('taxi.receipt.bookReturn')}
                onPress={() =>
                  openQuote({ stops: [...trip.stops].reverse(), vehicleClass: trip.vehicleClass })
                }
              />
            </MenuGroup>
            <ReportsSection tripRef={trip.id} />
            <ShareTaxiReceipt trip={trip} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FareTicket({ trip }: { trip: TaxiTrip }): ReactElement {
  const { bill, driver, vehicle } = trip;
  return (
    <Ticket
      head={
        <>
          <IconTile icon={Check} tone="brand" size={48} round solid />
          <Text role="heading" variant="section">
            {t('taxi.receipt.complete')}
          </Text>
          {bill && <Text variant="display">{formatRupees(bill.totalPaise)}</Text>}
          {driver && vehicle && (
            <Text variant="caption" align="center">
              {[
                formatFullDate(trip.startedAt ?? trip.createdAt),
                nameOf(driver),
                formatPlate(vehicle.plate),
              ].join(' · ')}
            </Text>
          )}
        </>
      }
    >
      <TripRail trip={trip} />
      <Divider />
      <FareLines trip={trip} />
    </Ticket>
  );
}
