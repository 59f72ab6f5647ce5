import { formatRupees, isPaidDirectly } from '@humraah/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useRules } from '@/api/config';
import { Card, ChoiceRow, Column, SectionTitle, Text, TextField } from '@/components';
import { PaymentChoiceField, type PaymentPicker } from '@/features/money';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { suggestLimit, type LimitName } from '../commute-draft';
import type { CommuteControl } from '../use-commute-form';

const MAX_AMOUNT_LENGTH = 12;

interface SectionProps {
  control: CommuteControl;
  taxiFarePaise: number;
}

export function PriceSection({
  payment,
  isEdit,
  ...section
}: SectionProps & { payment: PaymentPicker; isEdit: boolean }): ReactElement {
  const isPrepaid = !isPaidDirectly(payment.choice.paymentMethod);
  return (
    <Card>
      <SectionTitle title={t('commutes.form.paying')} />
      <LimitField {...section} name="maxSeatPrice" />
      <Column gap="sm">
        <PaymentChoiceField payment={payment} />
        <Text variant="caption">
          {t(isPrepaid ? 'commutes.form.paidAhead' : 'commutes.form.paidInCar')}
        </Text>
        <Text variant="caption">
          {t(isEdit ? 'commutes.form.editHint' : 'commutes.form.skipHint')}
        </Text>
      </Column>
    </Card>
  );
}

export function FallbackSection(section: SectionProps): ReactElement {
  const { fallbackLeadS } = useRules().commute;
  const { field } = useController({ control: section.control, name: 'fallback' });
  return (
    <Card>
      <Column>
        <SectionTitle title={t('commutes.form.fallback')} />
        <Text variant="caption">
          {t('commutes.form.fallbackHint', { duration: formatDuration(fallbackLeadS) })}
        </Text>
      </Column>
      <ChoiceRow
        icon={BellRing}
        tone="info"
        label={t('commutes.form.ask')}
        caption={t('commutes.form.askHint')}
        selected={field.value === 'ask'}
        onPress={() => field.onChange('ask')}
      />
      <ChoiceRow
        icon={CarTaxiFront}
        tone="dropOff"
        label={t('commutes.form.taxi')}
        caption={t('commutes.form.taxiHint')}
        selected={field.value === 'taxi'}
        onPress={() => field.onChange('taxi')}
      />
      {field.value === 'taxi' && <LimitField {...section} name="maxTaxiFare" />}
    </Card>
  );
}

function LimitField({
  control,
  taxiFarePaise,
  name,
}: SectionProps & { name: LimitName }): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  const places = useWatch({ control, name: ['origin', 'destination'] });
  // An untouched limit fills itself in once the places are chosen, so it is not the user's mistake.
  const willBeSuggested = value === null && (places.includes(null) || taxiFarePaise > 0);
  return (
    <TextField
      ref={willBeSuggested ? undefined : ref}
      label={t(`commutes.form.${name}`)}
      prefix="₹"
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={MAX_AMOUNT_LENGTH}
      selectTextOnFocus
      value={value ?? suggestLimit(name, taxiFarePaise)}
      onChangeText={onChange}
      onBlur={onBlur}
      error={willBeSuggested ? undefined : fieldState.error?.message}
      hint={
        taxiFarePaise > 0
          ? t('commutes.form.fareHint', { fare: formatRupees(taxiFarePaise) })
          : undefined
      }
    />
  );
}
