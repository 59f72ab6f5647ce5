import { commissionPaise, formatRupees, parseRupees } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useRules } from '@/api/config';
import { Button, Column, DetailRow, Row, Tag, Text, TextField } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../offer-ride.style';
import { describeRange, isInRange, showPrice } from '../price-range';
import type { SectionProps } from '../use-ride-form';
import { FixedReason } from './fixed-reason';

const MAX_PRICE_LENGTH = 12;

export function PriceField({
  control,
  plan,
  isFixed,
  seats,
}: SectionProps & { seats: number }): ReactElement {
  const styles = useStyles();
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name: 'price' });
  const range = plan.data?.price;
  const shown = showPrice(value, range);
  const pricePaise = parseRupees(shown) ?? 0;

  if (isFixed) {
    return (
      <>
        <DetailRow strong label={t('hosting.price.label')} value={formatRupees(pricePaise)} />
        <FixedReason of="price" />
        <FullCar seats={seats} pricePaise={pricePaise} />
      </>
    );
  }

  const suggestion =
    range &&
    (pricePaise === range.suggestedPaise ? (
      <Tag tone="brand" label={t('hosting.price.suggested')} style={styles.suggested} />
    ) : (
      <Button
        variant="quiet"
        size="small"
        label={t('hosting.price.useSuggested', { price: formatRupees(range.suggestedPaise) })}
        onPress={() => onChange(null)}
      />
    ));
  return (
    <>
      <TextField
        ref={ref}
        label={t('hosting.price.label')}
        prefix="₹"
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={MAX_PRICE_LENGTH}
        selectTextOnFocus
        value={shown}
        onChangeText={onChange}
        onBlur={onBlur}
        trailing={suggestion}
        error={fieldState.error?.message}
        hint={
          range ? t('hosting.price.range', describeRange(range)) : t('hosting.price.needsRoute')
        }
      />
      {range && isInRange(pricePaise, range) && <FullCar seats={seats} pricePaise={pricePaise} />}
    </>
  );
}

function FullCar({ seats, pricePaise }: { seats: number; pricePaise: number }): ReactElement {
  const styles = useStyles();
  const rules = useRules();
  const grossPaise = seats * pricePaise;
  return (
    <Row gap="md" accessible style={styles.keeps}>
      <Column grow>
        <Text variant="label" weight="semibold" color="heading">
          {t('hosting.price.fullCar')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('hosting.price.fullCarSum', {
            seats,
            price: formatRupees(pricePaise),
            percent: rules.carpool.commissionPercent,
          })}
        </Text>
      </Column>
      <Text variant="headline" color="primary">
        {formatRupees(grossPaise - commissionPaise(rules.carpool.commissionPercent, grossPaise))}
      </Text>
    </Row>
  );
}
