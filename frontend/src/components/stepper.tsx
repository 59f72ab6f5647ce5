import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

interface StepperProps {
  /** This tells a screen reader what is being counted. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 1, max, onChange }: StepperProps): ReactElement {
  function stepTo(next: number): void {
    onChange(next);
    announce(`${label}: ${next}`);
  }

  return (
    <Row gap="xs">
      <IconButton
        variant="outlined"
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => stepTo(value - 1)}
      />
      <Text
        aria-label={`${label}: ${value}`}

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
        onPress={() => stepTo(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
