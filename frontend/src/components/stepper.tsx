import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface StepperProps {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 1, max, onChange }: StepperProps): ReactElement {
  return (
    <Row gap="xs">
      <IconButton
        variant="outlined"
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        variant="title"
        align="center"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        variant="outlined"
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
