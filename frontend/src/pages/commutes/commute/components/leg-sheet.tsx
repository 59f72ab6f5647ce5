import { formatRupees, isLegOpen } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button, MenuGroup, MenuRow, Sheet, showToast } from '@/components';
import { nameLeg, wordBookTaxi, type LegOfCommute } from '@/features/commutes/describe-leg';
import { LegPicture } from '@/features/commutes/leg-picture';
import { useBookLegTaxi } from '@/features/commutes/use-book-leg-taxi';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { openTripScreen } from '@/features/trips/open-trip';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

type LegSheetProps = LegOfCommute & { onClose: () => void };

export function LegSheet(props: LegSheetProps): ReactElement {
  const { leg, onClose } = props;
  return (
    <Sheet
      visible
      title={formatDayTime(leg.seat?.boardAt ?? leg.at)}
      subtitle={t('commutes.leg.journey', { from: leg.origin.label, to: leg.destination.label })}
      onClose={onClose}
    >
      {isLegOpen(leg) && <OpenLegActions {...props} />}
      {leg.status === 'skipped' && <RestoreButton {...props} />}
      <OfflineReason />
    </Sheet>
  );
}

function OpenLegActions({ commute, leg, onClose }: LegSheetProps): ReactElement {
  const navigation = useNavigation();
  const { id, seat } = leg;
  const tripId = leg.bookingId ?? leg.taxiTripId;
  const bookTaxi = useBookLegTaxi(id, onClose);
  // A taxi that would charge a fee is cancelled from its own screen, which explains the fee.
  const skip = useAction(() => api.skipLeg({ id, acceptedFeePaise: 0 }), {
    onSuccess: () => {
      onClose();
      showToast(t('commutes.actions.skipped'), { kind: 'success' });
    },
  });
  const isDisabled = !useIsOnline() || bookTaxi.isPending || skip.isPending;
  const taxiNotes = [
    t(seat ? 'commutes.question.givesUpSeat' : 'commutes.actions.taxiHint'),
    ...(commute.duesPaise > 0
      ? [t('commutes.question.dues', { dues: formatRupees(commute.duesPaise) })]
      : []),
  ];

  function leaveFor(open: () => void): void {
    onClose();
    open();
  }

  return (
    <MenuGroup>
      {tripId && (
        <MenuRow
          leading={<LegPicture leg={leg} size={36} />}
          label={t(seat ? 'commutes.actions.viewSeat' : 'commutes.actions.viewTaxi')}
          caption={nameLeg(leg)}
          onPress={() => leaveFor(() => openTripScreen(seat ? 'passenger' : 'rider', tripId))}
        />
      )}
      <MenuRow
        icon={ArrowRightLeft}
        tone="seats"
        label={t(seat ? 'commutes.swap.title' : 'commutes.swap.choose')}
        caption={t('commutes.swap.hint')}
        disabled={isDisabled}
        onPress={() => leaveFor(() => navigation.navigate('SwapSeat', { legId: id }))}
      />
      {leg.status !== 'taxi' && (
        <MenuRow
          hideArrow
          icon={CarTaxiFront}
          tone="dropOff"
          label={wordBookTaxi(leg)}
          caption={taxiNotes.join('\n')}
          disabled={isDisabled}
          onPress={() => bookTaxi.mutate()}
        />
      )}
      <MenuRow
        destructive
        icon={CalendarX}
        label={t('commutes.actions.skip')}
        caption={seat ? t('commutes.actions.skipHint') : undefined}
        disabled={isDisabled}
        onPress={() => skip.mutate()}
      />
    </MenuGroup>
  );
}

function RestoreButton({ leg, onClose }: LegSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const restore = useAction(() => api.restoreLeg({ id: leg.id }), { onSuccess: onClose });
  return (
    <Button
      icon={Undo2}
      label={t('commutes.actions.restore')}
      loading={restore.isPending}
      disabled={!isOnline}
      onPress={() => restore.mutate()}
    />
  );
}
