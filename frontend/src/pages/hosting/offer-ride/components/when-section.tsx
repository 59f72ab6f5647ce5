import { istDate } from '@humraah/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addSeconds } from 'date-fns/addSeconds';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card, Column, Divider, SectionTitle, SwitchRow, Text } from '@/components';
import { formatTimeOn } from '@/features/carpool/format-time-on';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { roundUpToHalfHour } from '../ride-draft';
import type { SectionProps } from '../use-ride-form';
import { FixedReason } from './fixed-reason';
import { MomentFields } from './moment-fields';
import { RepeatFields } from './repeat-fields';

/** The return ride is first suggested for this long after the outward ride arrives. */
const WORKING_DAY_S = 8 * 3600;

export function WhenSection({
  control,
  plan,
  isFixed,
  canRepeat,
}: SectionProps & { canRepeat: boolean }): ReactElement {
  const {
    field: { value: departAt, onChange: setDepartAt },
    fieldState: departState,
    formState: { submitCount },
  } = useController({ control, name: 'departAt', rules: { deps: 'returnAt' } });
  const {
    field: { value: returnAt, onChange: setReturnAt },
    fieldState: returnState,
  } = useController({ control, name: 'returnAt', rules: { deps: 'departAt' } });
  const arriveAt = addSeconds(departAt, plan.data?.durationS ?? 0);

  /** The return moves by as many days as the departure does. */
  function moveDeparture(movedTo: string): void {
    if (returnAt)
      setReturnAt(addMilliseconds(returnAt, dayMs(movedTo) - dayMs(departAt)).toISOString());
    setDepartAt(movedTo);
  }

  return (
    <Card>
      <SectionTitle title={t('hosting.when.title')} />
      <Column gap="sm">
        {isFixed ? (
          <>
            <Text variant="row" weight="medium">
              {formatDayTime(departAt)}
            </Text>
            <FixedReason of="time" />
          </>
        ) : (
          <MomentFields
            key={submitCount}
            of="departure"
            value={departAt}
            error={departState.error?.message}
            hint={
              plan.data && t('hosting.when.arrival', { time: formatTimeOn(departAt, arriveAt) })
            }
            onChange={moveDeparture}
          />
        )}
      </Column>
      {canRepeat && (
        <>
          <Divider />
          <Column gap="sm">
            <SwitchRow
              icon={Undo2}
              tone="dropOff"
              label={t('hosting.when.addReturn')}
              caption={t('hosting.when.addReturnHint')}
              value={returnAt !== null}
              onChange={(isOn) =>
                setReturnAt(isOn ? roundUpToHalfHour(addSeconds(arriveAt, WORKING_DAY_S)) : null)
              }
            />
            {returnAt !== null && (
              <MomentFields
                key={submitCount}
                of="return"
                value={returnAt}
                error={returnState.error?.message}
                onChange={setReturnAt}
              />
            )}
          </Column>
          <Divider />
          <RepeatFields control={control} departAt={departAt} />
        </>
      )}
    </Card>
  );
}

function dayMs(moment: string): number {
  return Date.parse(istDate(new Date(moment)));
}
