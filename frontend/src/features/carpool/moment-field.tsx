import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { Column, Icon, Text, Touchable } from '@/components';
import { device } from '@/device/current';
import { getLanguage, t } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/format';
import { makeStyles } from '@/theme';

const PARTS = {
  date: { icon: Calendar, format: formatDay },
  time: { icon: Clock, format: formatTime },
};

interface MomentFieldProps {
  part: keyof typeof PARTS;
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isWrong?: boolean;
  onChange: (value: Date) => void;
}

/** Shows the date or the time of a moment, and opens the phone's own picker when it is tapped. */
export function MomentField({
  part,
  label,
  isWrong,
  onChange,
  ...moment
}: MomentFieldProps): ReactElement {
  const styles = useStyles();
  const { DateTimePicker } = device();
  const [isOpen, setIsOpen] = useState(false);
  const shown = PARTS[part].format(moment.value);

  return (
    <Column grow gap="xs">
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setIsOpen(true)}
        style={[styles.field, isWrong && styles.wrong]}
      >
        <Icon icon={PARTS[part].icon} size={18} color="primary" />
        <Text variant="row" style={styles.value}>
          {shown}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...moment}
          mode={part}
          title={label}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          language={getLanguage()}
          onConfirm={(picked) => {
            setIsOpen(false);
            onChange(picked);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.outline,
  },
  wrong: { borderColor: colors.danger },
  value: { flex: 1 },
}));
