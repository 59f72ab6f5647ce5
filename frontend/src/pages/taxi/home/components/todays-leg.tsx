import { formatRupees } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Column, Icon, Text, Touchable } from '@/components';
import { nameLeg, timeOf, type LegOfCommute } from '@/features/commutes/describe-leg';
import { LegPicture } from '@/features/commutes/leg-picture';
import { t } from '@/i18n';
import { useStyles } from '../home.style';

export function TodaysLeg({ commute, leg }: LegOfCommute): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const price = leg.pricePaise === null ? [] : [formatRupees(leg.pricePaise)];
  return (
    <Touchable
      onPress={() => navigation.navigate('Commute', { commuteId: commute.id })}
      style={styles.nextTrip}
    >
      <LegPicture leg={leg} size={36} />
      <Column grow>
        <Text variant="row">{t('commutes.today', { time: timeOf(leg) })}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {[nameLeg(leg), ...price].join(' · ')}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
