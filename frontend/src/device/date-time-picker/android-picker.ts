import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../device';
import { getStartingValue, INDIA_TIME_ZONE } from './limits';

function openDialog(
  mode: 'date' | 'time',
  value: Date,
  { minimumDate, maximumDate, confirmLabel, cancelLabel }: DateTimePickerProps,
): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: false,
      timeZoneName: INDIA_TIME_ZONE,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no dialog for both, so the day comes first and then the time on that day. */
async function pick(props: DateTimePickerProps): Promise<Date | null> {
  const start = getStartingValue(props);
  if (props.mode !== 'datetime') return openDialog(props.mode, start, props);
  const day = await openDialog('date', start, props);
  return day && openDialog('time', day, props);
}

export function AndroidPicker(props: DateTimePickerProps): null {
  const open = useEffectEvent(() => pick(props));
  const finish = useEffectEvent((picked: Date | null) =>
    picked ? props.onConfirm(picked) : props.onCancel(),
  );

  useEffect(() => {
    let isOpen = true;
    void open().then((picked) => {
      if (!isOpen) return;
      isOpen = false;
      finish(picked);
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      void Promise.allSettled([
        DateTimePickerAndroid.dismiss('date'),
        DateTimePickerAndroid.dismiss('time'),
      ]);
    };
  }, []);

  return null;
}
