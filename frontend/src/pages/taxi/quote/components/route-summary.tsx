import type { Place } from '@humraah/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Column, Icon, Row, StopDot, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../quote.style';

export function RouteSummary({
  stops,
  onPress,
}: {
  stops: Place[];
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const countBetween = stops.length - 2;
  return (
    <Touchable
      aria-label={t('taxi.quote.editRoute')}
      aria-valuetext={stops.map(({ label }) => label).join(', ')}
      onPress={onPress}
      style={styles.summary}
    >
      <Column grow>
        <Row>
          <StopDot kind="pickup" />
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.stopName}>
            {stops[0]?.label}
          </Text>
        </Row>
        <Row>
          <StopDot kind="dropOff" />
          <Text variant="row" numberOfLines={1} style={styles.stopName}>
            {stops.at(-1)?.label}
          </Text>
        </Row>
      </Column>
      {countBetween > 0 && (
        <Text variant="badge">{t('taxi.quote.stops', { count: countBetween })}</Text>
      )}
      <Icon icon={Pencil} size={16} />
    </Touchable>
  );
}
