import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Card, Row, Text } from '@/components';
import type { CardDetails } from '@/device/device';
import { t } from '@/i18n';
import { useStyles } from '../add-card.style';
import type { TypedCard } from '../card-form';

const BLANK_NUMBER = '•••• •••• •••• ••••';

/** A drawing of the card that fills in as it is typed. */
export function CardFace({
  control,
}: {
  control: Control<TypedCard, unknown, CardDetails>;
}): ReactElement {
  const styles = useStyles();
  const { number = '', expiry, name } = useWatch({ control });
  return (
    <View aria-hidden>
      <Card variant="hero" style={styles.face}>
        <View style={styles.disc} />
        <View style={styles.chip} />
        <Text
          variant="headline"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.number}
        >
          {number + BLANK_NUMBER.slice(number.length)}
        </Text>
        <Row>
          <Text variant="label" color="onHero" numberOfLines={1} style={styles.holder}>
            {name || t('money.card.name')}
          </Text>
          <Text variant="label" color="onHero">
            {expiry || t('money.card.expiryFormat')}
          </Text>
        </Row>
      </Card>
    </View>
  );
}
