import type { TripSummary } from '@humraah/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { useDriverState } from '@/api/driver';
import { endSession } from '@/api/me';
import { emit } from '@/api/socket';
import { useLiveTrips } from '@/api/trips';
import { ConfirmDialog, MenuRow } from '@/components';
import { t } from '@/i18n';

export function SignOutRow(): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const isOnDuty = useDriverState().data?.online;
  const [liveTrip] = useLiveTrips();

  function signOut(): void {
    // If this is lost for lack of signal, offers still stop because the driver's pings do.
    if (isOnDuty) emit('driver:online', { online: false }).catch(() => undefined);
    void endSession();
  }

  return (
    <>
      <MenuRow
        icon={LogOut}
        tone="neutral"
        hideArrow
        label={t('profile.signOut.label')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={LogOut}
        title={t(liveTrip ? 'profile.signOut.midTrip' : 'profile.signOut.question')}
        message={liveTrip ? warnAbout(liveTrip) : t('profile.signOut.message')}
        destructive={liveTrip !== undefined}
        confirmLabel={t('profile.signOut.label')}
        onConfirm={signOut}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}

function warnAbout({ role, stops }: TripSummary): string {
  const isAtTheWheel = role === 'driver' || role === 'host';
  return t(isAtTheWheel ? 'profile.signOut.whileDriving' : 'profile.signOut.whileRiding', {
    place: stops.at(-1)?.label ?? '',
  });
}
