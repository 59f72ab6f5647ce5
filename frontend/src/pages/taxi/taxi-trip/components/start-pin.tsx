import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Notice, Row, Text } from '@/components';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { useStyles } from '../taxi-trip.style';

export function StartPin({ pin }: { pin: string }): ReactElement {
  const styles = useStyles();
  const digits = [...pin];
  return (
    <Row
      accessible
      aria-label={t('taxi.live.pinSpoken', { digits: digits.join(' ') })}
      accessibilityHint={t('taxi.live.pinHint')}
      style={styles.pin}
    >
      <Column grow>
        <Text variant="row">{t('taxi.live.pin')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('taxi.live.pinHint')}
        </Text>
      </Column>
      <Row gap="xs">
        {digits.map((digit, idx) => (
          <View key={idx} style={styles.digit}>
            <Text variant="hero" maxFontSizeMultiplier={1.3}>
              {digit}
            </Text>
          </View>
        ))}
      </Row>
    </Row>
  );
}

export function PinLockNotice({ until }: { until: string }): ReactElement | null {
  const leftS = useSecondsUntil(until);
  if (leftS <= 0) return null;
  return (
    <Notice
      tone="warning"
      icon={Lock}
      title={t('taxi.live.pinLocked')}
      message={t('taxi.live.pinLockedBody', { time: formatDuration(Math.ceil(leftS / 60) * 60) })}
    />
  );
}
