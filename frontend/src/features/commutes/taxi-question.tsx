import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { AnnouncedText, Button, CarFromSide, Column, Row, Text } from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { timeOf, type LegOfCommute } from './describe-leg';
import { useBookLegTaxi } from './use-book-leg-taxi';

/** Asks whether to take a taxi for a leg that has no seat, or whose host is late. */
export function TaxiQuestion({ commute, leg }: LegOfCommute): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const book = useBookLegTaxi(leg.id);
  const { question, obstacle, destination, taxiFarePaise } = leg;
  if (!question) return null;

  const details = [
    t('commutes.leg.to', { time: timeOf(leg), place: destination.label }),
    t(`common.paymentMethod.${commute.paymentMethod}`),
  ];
  const notes = [
    question === 'above_limit' &&
      t('commutes.question.aboveLimit', { limit: formatRupees(commute.maxTaxiFarePaise ?? 0) }),
    leg.seat && t('commutes.question.givesUpSeat'),
    obstacle &&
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
      <Button
        size="small"
        label={
          taxiFarePaise > 0
            ? t('commutes.question.book', { fare: formatRupees(taxiFarePaise) })
            : t('commutes.actions.taxi')
        }
        loading={book.isPending}
        disabled={!isOnline}
        onPress={() => book.mutate()}
      />
    </Column>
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
