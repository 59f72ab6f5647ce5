import { formatPhone, formatPlate, type TaxiTrip } from '@humraah/contract';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useConfig } from '@/api/config';
import { useAction } from '@/api/use-action';
import { Column, IconButton, IconTile, Row, Text } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';

/** Tells the booker whose taxi this is, and lets them send its details from their own phone. */
export function GuestRow({ trip }: { trip: TaxiTrip }): ReactElement | null {
  const textsGuests = useConfig().data?.textsGuests;
  const send = useAction((phone: string) => sendDetails(trip, phone));
  if (!trip.guest?.phone) return null;

  const { name, phone } = trip.guest;
  const isAwaited = trip.status !== 'in_progress';
  return (
    <Row gap="md">
      <IconTile icon={UserRound} tone="seats" size={36} />
      <Column grow>
        <Text variant="row">{t('taxiOptions.guest.for', { name })}</Text>
        {isAwaited && (
          <Text variant="caption">
            {t(`taxiOptions.guest.${textsGuests ? 'sent' : 'notSent'}`, {
              phone: formatPhone(phone),
            })}
          </Text>
        )}
      </Column>
      {isAwaited && (
        <IconButton
          variant="outlined"
          icon={MessageSquareShare}
          label={t('taxiOptions.guest.send')}
          onPress={() => send.mutate(phone)}
        />
      )}
    </Row>
  );
}

async function sendDetails(
  { id, driver, vehicle, pin = '' }: TaxiTrip,
  phone: string,
): Promise<void> {
  const { url } = await api.createShareLink({ tripRef: id });
  const plate = formatPlate(vehicle?.plate ?? '');
  const text = t('taxiOptions.guest.sms', { driver: driver?.name ?? '', plate, pin, url });
  const { links } = device();
  if (!(await links.composeSms([phone], text))) await links.share(text);
}
