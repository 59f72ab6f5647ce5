import { istDate, istParts } from '@humraah/contract';
import { Panel } from '@humraah/dev-menu/panel';
import { Button, Row } from '@humraah/frontend/src/components';
import type { DateTimePickerProps } from '@humraah/frontend/src/device/device';
import { useTheme } from '@humraah/frontend/src/theme';
import { useState, type ReactElement } from 'react';

function istTime(moment: Date): string {
  const { hour, minute } = istParts(moment);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Like Android's clock face, it can hand back a time outside the limits. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, minimumDate, maximumDate } = props;
  const { colors, fontFamilies, radii, spacing } = useTheme();
  const [day, setDay] = useState(istDate(props.value));
  const [time, setTime] = useState(istTime(props.value));
  const chosen = new Date(`${day}T${time}+05:30`);
  const inputStyle = {
    padding: spacing.md,
    border: `1px solid ${colors.outline}`,
    borderRadius: radii.md,
    background: colors.surface,
    color: colors.heading,
    font: `18px ${fontFamilies.medium}`,
  };

  return (
    <Panel title={props.title} onClose={props.onCancel} testID="date-time-picker">
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Date"
          value={day}
          min={minimumDate && istDate(minimumDate)}
          max={maximumDate && istDate(maximumDate)}
          onChange={(event) => setDay(event.target.value)}
          style={inputStyle}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={(event) => setTime(event.target.value)}
          style={inputStyle}
        />
      )}
      <Row gap="md">
        <Button grow variant="secondary" label={props.cancelLabel} onPress={props.onCancel} />
        <Button
          grow
          label={props.confirmLabel}
          disabled={Number.isNaN(chosen.getTime())}
          onPress={() => props.onConfirm(chosen)}
        />
      </Row>
    </Panel>
  );
}
