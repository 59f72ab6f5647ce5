import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../driver-trip.style';

interface KeypadProps {
  onDigit: (digit: string) => void;
  onErase: () => void;
  disabled: boolean;
}

/** The keys are larger than the system keyboard's, because the phone is on the dashboard. */
export function Keypad({ onDigit, onErase, disabled }: KeypadProps): ReactElement {
  const styles = useStyles();

  const renderDigit = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="hero" color={disabled ? 'textMuted' : 'heading'}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column gap="sm">
      {['123', '456', '789'].map((digits) => (
        <Row key={digits} gap="sm">
          {digits.split('').map(renderDigit)}
        </Row>
      ))}
      <Row gap="sm">
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable
          aria-label={t('driver.pin.erase')}
          disabled={disabled}
          onPress={onErase}
          style={styles.key}
        >
          <Icon icon={Delete} size={28} color={disabled ? 'textMuted' : 'heading'} />
        </Touchable>
      </Row>
    </Column>
  );
}
