import { istParts } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { photoSource } from '@/api/photo-source';
import { Avatar, Button, Column, Row, Text } from '@/components';
import { NotificationBell } from '@/features/trips';
import { useNow } from '@/hooks/use-now';
import { t, type TextKey } from '@/i18n';
import { useStyles } from '../home.style';

function greetingAt(hour: number): TextKey {
  if (hour < 4 || hour >= 17) return 'taxi.home.evening';
  return hour < 12 ? 'taxi.home.morning' : 'taxi.home.afternoon';
}

export function Greeting(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const me = useMe().data;
  const { hour } = istParts(useNow(60_000));
  const name = me?.name ?? '';
  return (
    <Row align="flex-start" style={styles.header}>
      {/* Drive moves to a second line when it would squeeze the greeting. */}
      <Row wrap style={styles.wrapping}>
        <Row accessible style={styles.greeting}>
          <Avatar name={name} source={photoSource(me?.photoUrl)} size={40} />
          <Column style={styles.greetingWords}>
            <Text variant="caption" numberOfLines={1}>
              {t(greetingAt(hour))}
            </Text>
            <Text variant="row" numberOfLines={1}>
              {name}
            </Text>
          </Column>
        </Row>
        {me?.verificationStatus === 'approved' && (
          <Button
            variant="secondary"
            size="small"
            icon={CarTaxiFront}
            label={t('taxi.home.drive')}
            onPress={() => navigation.navigate('DriverConsole')}
            style={styles.drive}
          />
        )}
      </Row>
      <NotificationBell variant="floating" />
    </Row>
  );
}
