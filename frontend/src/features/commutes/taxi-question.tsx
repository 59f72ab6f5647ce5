import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { AnnouncedText, Button, CarFromSide, Column, Row, Text } from '@/components';
import { usePaymentChoice } from '@/features/money';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { timeOf, wordBookTaxi, type LegOfCommute } from './describe-leg';
import { useBookLegTaxi } from './use-book-leg-taxi';

/** Asks whether to take a taxi for a leg that has no seat, or whose host is late. */
export function TaxiQuestion({ commute, leg }: LegOfCommute): ReactElement | null {
  const styles = useStyles();
  const { question, obstacle, destination } = leg;
  if (!question) return null;

  const details = [
    t('commutes.leg.to', { time: timeOf(leg), place: destination.label }),
    t(`common.paymentMethod.${commute.paymentMethod}`),
  ];
  const notes = [
    question === 'above_limit' &&
      t('commutes.question.aboveLimit', { limit: formatRupees(commute.maxTaxiFarePaise ?? 0) }),
    leg.seat && t('commutes.question.givesUpSeat'),
    // The button shows a short wallet, from the balance as it is now.
    obstacle &&
      obstacle !== 'wallet_short' &&
      t(`commutes.obstacle.${obstacle}`, { price: formatRupees(commute.maxSeatPricePaise) }),
    commute.duesPaise > 0 && t('commutes.question.dues', { dues: formatRupees(commute.duesPaise) }),
  ].filter(Boolean);

  return (
    <Column gap="md" style={styles.question}>
      <Row gap="md">
        <Column grow>
          <AnnouncedText role="heading" variant="section">
            {t(`commutes.question.${question}`)}
          </AnnouncedText>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </Column>
        <CarFromSide vehicleClass="mini" />
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" weight="medium" color="warning">
          {notes.join('\n')}
        </Text>
      )}
      <OfflineReason />
      <Answers commute={commute} leg={leg} />
    </Column>
  );
}

function Answers({ commute, leg }: LegOfCommute): ReactElement {
  const isOnline = useIsOnline();
  const payment = usePaymentChoice(leg.taxiFarePaise - (leg.pricePaise ?? 0), commute);
  const book = useBookLegTaxi(leg.id);
  const skip = useAction(() => api.skipLeg({ id: leg.id, acceptedFeePaise: 0 }));
  const isDisabled = !isOnline || book.isPending || skip.isPending;
  const yes =
    payment.shortByPaise > 0
      ? {
          label: t('money.topUpBy', { amount: formatRupees(payment.topUpPaise) }),
          onPress: payment.topUp,
        }
      : { label: wordBookTaxi(leg), onPress: () => book.mutate() };

  return (
    <Row>
      {!leg.seat && (
        <Button
          variant="quiet"
          size="small"
          label={t('commutes.question.decline')}
          loading={skip.isPending}
          disabled={isDisabled}
          onPress={() => skip.mutate()}
        />
      )}
      <Button {...yes} grow size="small" loading={book.isPending} disabled={isDisabled} />
    </Row>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  question: {
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: tones.warning.main,
    backgroundColor: tones.warning.tint,
  },
}));
