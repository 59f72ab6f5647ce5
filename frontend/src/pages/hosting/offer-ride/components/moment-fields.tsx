import { istDate, istMoment } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useRules } from '@/api/config';
import { serverNow } from '@/clock/server-clock';
import { Column, FieldMessage, Icon, Row, Text, Touchable } from '@/components';
import { device } from '@/device/current';
import { getLanguage, t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/format';
import { useStyles } from '../offer-ride.style';

const PARTS = {
  date: { icon: Calendar, format: formatDay },
  time: { icon: Clock, format: formatTime },
};

interface MomentFieldsProps {
  of: 'departure' | 'return';
  value: string;
  error?: string;
  hint?: string;
  onChange: (value: string) => void;
}

/** Shows a date field beside a time field. Each opens the phone's own picker. */
export function MomentFields(moment: MomentFieldsProps): ReactElement {
  return (
    <>
      <Row gap="md" align="flex-end">
        <MomentPart {...moment} part="date" />
        <MomentPart {...moment} part="time" />
      </Row>
      <FieldMessage error={moment.error} hint={moment.hint} />
    </>
  );
}

function MomentPart({
  of,
  part,
  value,
  error,
  onChange,
}: MomentFieldsProps & { part: keyof typeof PARTS }): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = device();
  const { publishMaxAheadS } = useRules().carpool;
  const [openedAt, setOpenedAt] = useState<Date>();
  const label = t(`hosting.when.${of}.${part}`);
  const shown = PARTS[part].format(value);

  return (
    <Column grow gap="xs">
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpenedAt(serverNow())}
        style={[styles.moment, error ? styles.wrong : null]}
      >
        <Icon icon={PARTS[part].icon} size={18} color="primary" />
        <Text variant="row" style={styles.fill}>
          {shown}
        </Text>
      </Touchable>
      {openedAt && (
        <DateTimePicker
          mode={part}
          value={new Date(value)}
          // All of today is allowed, so that the day can be changed before the time.
          minimumDate={istMoment(istDate(openedAt))}
          maximumDate={addSeconds(openedAt, publishMaxAheadS)}
          title={label}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          language={getLanguage()}
          onConfirm={(picked) => {
            setOpenedAt(undefined);
            onChange(picked.toISOString());
          }}
          onCancel={() => setOpenedAt(undefined)}
        />
      )}
    </Column>
  );
}
