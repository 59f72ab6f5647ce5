import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components';
import type { Action } from '@/components/button';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { askForLocation } from '@/store/position-store';
import type { CurrentLocation } from './use-current-location';

interface LocationNoticeProps {
  here: CurrentLocation;
  /** This replaces the usual words, which are about choosing a pickup. */
  message?: string;
}

/** Says why the current position cannot be used, and offers a button that fixes it. */
export function LocationNotice({ here, message }: LocationNoticeProps): ReactElement | null {
  if (here.status === 'found' || here.status === 'locating') return null;
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      message={message ?? t(`places.here.${here.status}`)}
      action={remedyFor(here)}
    />
  );
}

function remedyFor({ status, retry }: CurrentLocation): Action | undefined {
  switch (status) {
    case 'denied':
      return { label: t('places.here.allow'), onPress: () => void askForLocation() };
    case 'blocked':
    case 'approximate':
      return { label: t('common.openSettings'), onPress: () => void device().links.openSettings() };
    case 'services_off':
      return {
        label: t('common.openSettings'),
        onPress: () => void device().links.openLocationSwitch(),
      };
    case 'no_signal':
      return { label: t('common.tryAgain'), onPress: retry };
    default:
      return undefined;
  }
}
