import { formatRupees } from '@humraah/contract';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../commute.style';
import type { Day } from '../use-commute';

interface SavingsProps {
  week: Day[];
  savedPaise: number;
}

/** Shows what the week's confirmed seats save against taxis, beside what ridden ones have saved. */
export function Savings({ week, savedPaise }: SavingsProps): ReactElement | null {
  const styles = useStyles();
  const legs = week.flatMap((day) => day.legs);
  const weekPaise = legs.reduce(
    (sum, { seat }) => sum + (seat?.isConfirmed ? seat.savedPaise : 0),
    0,
  );
  if (weekPaise + savedPaise === 0) return null;

  return (
    <Row gap="md" justify="space-between" wrap>
      <Column accessible>
        <Text variant="display" color="onHero">
          {formatRupees(weekPaise || savedPaise)}
        </Text>
        <Text color="onHero">
          {t(weekPaise > 0 ? 'commutes.saved.week' : 'commutes.saved.total')}
        </Text>
      </Column>
      {weekPaise > 0 && savedPaise > 0 && (
        <Row accessible style={styles.total}>
          <Icon icon={PiggyBank} color="onHero" />
          <Column>
            <Text variant="title" color="onHero">
              {formatRupees(savedPaise)}
            </Text>
            <Text variant="caption" color="onHero">
              {t('commutes.saved.total')}
            </Text>
          </Column>
        </Row>
      )}
    </Row>
  );
}
