import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import type { Action } from '@/components/button';
import { Notice } from '@/components/notice';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { useDuty, useIsOnDuty } from './engine/duty';
import { checkAccess, useTrackingProblem, type TrackingProblem } from './engine/health';
import { usePrepareToDrive } from './use-prepare-to-drive';

/** With these problems, positions are still sent at least while the app is open. */
const MILD_PROBLEMS: TrackingProblem[] = ['noBackground', 'foregroundOnly', 'interrupted'];

/** Warns a driver or a host for as long as something stops their position from being sent. */
export function TrackingReminder(): ReactElement | null {
  const isOnDuty = useIsOnDuty();
  const problem = useTrackingProblem();
  const { isOnAnotherPhone } = useDuty();
  if (isOnAnotherPhone) return <TakeDutyNotice />;
  if (!isOnDuty || !problem) return null;

  return (
    <Notice
      tone={MILD_PROBLEMS.includes(problem) ? 'warning' : 'danger'}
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

/** Says that another phone of the account is on duty, and lets this one take over. */
function TakeDutyNotice(): ReactElement {
  const { prepare, sheet } = usePrepareToDrive();
  const takeDuty = useAction(async () => {
    if (await prepare()) await api.takeDuty();
  });

  return (
    <>
      <Notice
        tone="warning"
        icon={Smartphone}
        title={t('tracking.anotherPhone.title')}
        message={t('tracking.anotherPhone.body')}
        action={{
          label: t('tracking.anotherPhone.takeOver'),
          loading: takeDuty.isPending,
          onPress: () => takeDuty.mutate(),
        }}
      />
      {sheet}
    </>
  );
}
