import { formatRupees, isLegOpen, type CommuteLeg } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Column, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { explainLeg, nameLeg, timeOf, type LegOfCommute } from './describe-leg';
import { LegPicture } from './leg-picture';

export function LegRow({
  commute,
  leg,
  onPress,
}: LegOfCommute & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const explanation = explainLeg(useRules(), { commute, leg });
  const isOpen = isLegOpen(leg);
  const isUncertain = leg.obstacle !== null || leg.seat?.isConfirmed === false;
  return (
    <Touchable disabled={!isOpen && leg.status !== 'skipped'} onPress={onPress} style={styles.leg}>
      <LegPicture leg={leg} size={44} />
      <Column grow>
        <Text variant="badge" color={isOpen ? 'textSecondary' : 'textMuted'} numberOfLines={2}>
          {t('commutes.leg.to', { time: timeOf(leg), place: leg.destination.label })}
        </Text>
        <Text variant="row" color={isOpen ? 'heading' : 'textMuted'} numberOfLines={2}>
          {nameLeg(leg)}
        </Text>
        {explanation ? (
          <Text variant="caption" color={isUncertain ? 'warning' : 'textMuted'}>
            {explanation}
          </Text>
        ) : null}
      </Column>
      {leg.pricePaise !== null && <Price pricePaise={leg.pricePaise} seat={leg.seat} />}
    </Touchable>
  );
}

function Price({
  pricePaise,
  seat,
}: {
  pricePaise: number;
  seat: CommuteLeg['seat'];
}): ReactElement {
  const styles = useStyles();
  const taxiFare = formatRupees(pricePaise + (seat?.savedPaise ?? 0));
  return (
    <Column align="flex-end">
      <Text variant="title" color={seat ? 'primary' : 'heading'}>
        {formatRupees(pricePaise)}
      </Text>
      {!seat && <Text variant="caption">{t('commutes.leg.estimate')}</Text>}
      {seat && seat.savedPaise > 0 && (
        <Text
          variant="caption"
          aria-label={t('commutes.leg.byTaxi', { fare: taxiFare })}
          style={styles.struck}
        >
          {taxiFare}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  struck: { textDecorationLine: 'line-through' },
}));
