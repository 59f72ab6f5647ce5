import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { Card, Column, IconTile, Row, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../phone.style';

const BENEFITS = [
  { name: 'taxi', icon: CarTaxiFront, tone: 'brand' },
  { name: 'carpool', icon: UsersRound, tone: 'dropOff' },
  { name: 'verified', icon: ShieldCheck, tone: 'info' },
] as const;

export function Benefits(): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.benefits}>
      {BENEFITS.map(({ name, icon, tone }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} tone={tone} size={44} />
          <Column grow>
            <Text variant="row">{t(`signIn.promises.${name}.title`)}</Text>
            <Text color="textSecondary">{t(`signIn.promises.${name}.body`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
