import type { ReactElement } from 'react';

import { device } from '@/device/current';
import { t } from '@/i18n';
import { useDuty, useIsOnDuty } from './engine/duty';
import { checkAccess, useTrackingProblem, type TrackingProblem } from './engine/health';
import type { Action } from '@/components/button';
import { Notice } from '@/components/notice';
import { TakeDutyNotice } from './take-duty-notice';

/** With these the car is still seen, at least while the app is open. */
const MILD: TrackingProblem[] = ['noBackground', 'foregroundOnly', 'interrupted'];

/** Stays up for as long as something keeps a driver's or a host's position from getting out. */
export function TrackingReminder(): ReactElement | null {
  const isOnDuty = useIsOnDuty();
  const problem = useTrackingProblem();
  const isOnAnotherPhone = useDuty((duty) => duty?.isOnAnotherPhone);
  if (isOnAnotherPhone) return <TakeDutyNotice />;
  if (!isOnDuty || !problem) return null;

  return (
    <Notice
      tone={MILD.includes(problem) ? 'warning' : 'danger'}
      title={t(`tracking.problems.${problem}.title`)}
      message={t(`tracking.problems.${problem}.body`)}
      action={remedyFor(problem)}
    />
  );
}

function remedyFor(problem: TrackingProblem): Action | undefined {
  switch (problem) {
    case 'noBackground':
      return { label: t('tracking.allowAlways'), onPress: () => void allowBackground() };
    case 'servicesOff':
      return {
        label: t('common.openSettings'),
        onPress: () => void device().links.openLocationSwitch(),
      };
    case 'noPermission':
    case 'approximate':
    case 'interrupted':
      return { label: t('common.openSettings'), onPress: () => void device().links.openSettings() };
    default:
      return undefined;
  }
}

async function allowBackground(): Promise<void> {
  const { location, links } = device();
  // A phone that will not ask again answers at once, with no prompt.
  if ((await location.requestBackgroundPermission()) === 'blocked') await links.openSettings();
  await checkAccess();
}
