import { formatPlate, formatRupees, istDate, type TripSummary } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Navigation from 'lucide-react-native/icons/navigation';
import Star from 'lucide-react-native/icons/star';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { photoSource } from '@/api/photo-source';
import {
  Avatar,
  Card,
  CarFromSide,
  Column,
  Divider,
  Icon,
  RouteRail,
  Row,
  Tag,
  Text,
} from '@/components';
import { TripStatusTag } from '@/features/trips';
import { nameOf } from '@/features/trips/names';
import { openTrip } from '@/features/trips/open-trip';
import { withGuestName } from '@/features/trips/own-journey';
import { t } from '@/i18n';
import { formatDayTime, formatDuration, formatTime } from '@/i18n/format';
import { listedDayOf } from '../listed-day';
import { useStyles } from '../trips.style';

const ACTION_ICONS: Record<NonNullable<TripSummary['nextAction']>, LucideIcon> = {
  track: Navigation,
  pay: IndianRupee,
  collect: HandCoins,
  rate: Star,
  answer_requests: UserRoundPlus,
};

const NEVER_RAN: TripSummary['status'][] = ['cancelled', 'rejected', 'no_driver'];

export function TripCard({ trip }: { trip: TripSummary }): ReactElement {
  const styles = useStyles();
  const { otherUser, nextAction } = trip;
  return (
    <Card variant="large" padded={false} onPress={() => openTrip(trip)}>
      <View style={styles.body}>
        <Row gap="sm" align="flex-start">
          <Column grow>
            <Text variant="section">{describeStart(trip)}</Text>
            <Text variant="caption">{withGuestName(t(`trips.kind.${trip.role}`), trip)}</Text>
          </Column>
          <TripStatusTag kind={trip.kind} status={trip.status} isLive={trip.isLive} />
        </Row>
        <RouteRail compact stops={trip.stops} />
        <Divider />
        <Row gap="sm">
          <View style={styles.picture}>
            {otherUser ? (
              <Avatar size={36} name={otherUser.name} source={photoSource(otherUser.photoUrl)} />
            ) : (
              <CarFromSide vehicleClass={trip.vehicleClass} width={44} />
            )}
          </View>
          <Column grow>
            <Text variant="label" color="heading" numberOfLines={1}>
              {describeOtherSide(trip)}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {listFacts(trip).join(' · ')}
            </Text>
          </Column>
          {trip.amountPaise > 0 && <Text variant="title">{formatRupees(trip.amountPaise)}</Text>}
        </Row>
        <MoneyTags trip={trip} />
      </View>
      {nextAction && (
        <Row gap="sm" style={styles.action}>
          <Icon icon={ACTION_ICONS[nextAction]} size={18} color="primary" />
          <Column grow>
            <Text variant="row" color="primary">
              {t(`trips.action.${nextAction}`, { count: trip.openRequests })}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="primary" />
        </Row>
      )}
    </Card>
  );
}

function MoneyTags({ trip }: { trip: TripSummary }): ReactElement | null {
  const { isBusiness, refundedPaise, waivedPaise } = trip;
  if (!isBusiness && !refundedPaise && !waivedPaise) return null;
  return (
    <Row wrap>
      {isBusiness && <Tag tone="info" icon={Briefcase} label={t('receipts.business')} />}
      {refundedPaise > 0 && (
        <Tag
          tone="info"
          label={t('money.bill.refunded', { amount: formatRupees(refundedPaise) })}
        />
      )}
      {waivedPaise > 0 && (
        <Tag tone="neutral" label={t('money.bill.waived', { amount: formatRupees(waivedPaise) })} />
      )}
    </Row>
  );
}

/** A trip that was cancelled ahead of its day is listed under another day, so it names its own. */
function describeStart(trip: TripSummary): string {
  const isUnderItsOwnDay = istDate(new Date(trip.startsAt)) === listedDayOf(trip);
  return isUnderItsOwnDay ? formatTime(trip.startsAt) : formatDayTime(trip.startsAt);
}

function describeOtherSide({ otherUser, role, seats, vehicleClass }: TripSummary): string {
  if (otherUser) return nameOf(otherUser);
  if (role !== 'host') return t(`common.vehicleClass.${vehicleClass}`);
  return seats ? t('trips.seatsBooked', { count: seats }) : t('trips.noSeatsBooked');
}

function listFacts({
  role,
  status,
  seats,
  vehicle,
  durationS,
  amountPaise,
}: TripSummary): string[] {
  if (NEVER_RAN.includes(status))
    return [t(amountPaise > 0 ? 'taxi.fare.fee' : 'taxi.fare.noCharge')];
  const duration = formatDuration(durationS);
  if (role === 'passenger' && seats) return [duration, t('common.seats', { count: seats })];
  return role === 'rider' && vehicle ? [duration, formatPlate(vehicle.plate)] : [duration];
}
