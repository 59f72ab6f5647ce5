import { formatRupees, type DirectMethod } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { AnnouncedText } from '@/components/announced-text';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Column } from '@/components/column';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { METHOD_ICONS, nameCard } from './methods';
import { PaymentOptions } from './payment-options';
import type { PaymentPicker } from './use-payment-choice';

interface PaymentChoiceFieldProps {
  payment: PaymentPicker;
  /** Which of cash and UPI the payee can take. */
  directMethods?: DirectMethod[];
  /** Other chips, for the same row. */
  children?: ReactNode;
}

/** Draws a chip that opens the ways to pay, and offers a top-up when the wallet is short. */
export function PaymentChoiceField({
  payment,
  directMethods,
  children,
}: PaymentChoiceFieldProps): ReactElement {
  const styles = useStyles();
  const { card, choice, shortByPaise, open, close } = payment;
  const method = card ? nameCard(card) : t(`common.paymentMethod.${choice.paymentMethod}`);
  const isShort = shortByPaise > 0;
  const shortfall = t(payment.isReady ? 'money.choice.shortOfDues' : 'money.choice.short', {
    amount: formatRupees(shortByPaise),
  });
  const topUpLabel = t('money.topUpBy', { amount: formatRupees(payment.topUpPaise) });

  function thenClose<Args extends unknown[]>(act: (...args: Args) => void): typeof act {
    return (...args) => {
      act(...args);
      close();
    };
  }

  return (
    <Column gap="sm">
      <Row wrap>
        {children}
        <Chip
          dropdown
          icon={METHOD_ICONS[choice.paymentMethod]}
          label={method}
          accessibilityLabel={t('money.choice.change', { method })}
          onPress={open}
        />
      </Row>
      {isShort && (
        <Column gap="sm" style={styles.short}>
          <AnnouncedText weight="semibold" color="warning">
            {shortfall}
          </AnnouncedText>
          <Row wrap>
            <Button variant="secondary" size="small" label={topUpLabel} onPress={payment.topUp} />
            <Button
              variant="secondary"
              size="small"
              label={t('money.choice.another')}
              onPress={open}
            />
          </Row>
        </Column>
      )}
      <Sheet
        visible={payment.isOpen}
        title={t('money.choice.title')}
        subtitle={isShort ? shortfall : undefined}
        onClose={close}
      >
        <PaymentOptions
          directMethods={directMethods}
          payment={{
            ...payment,
            choose: thenClose(payment.choose),
            addCard: thenClose(payment.addCard),
          }}
        />
        {isShort && <Button label={topUpLabel} onPress={thenClose(payment.topUp)} />}
      </Sheet>
    </Column>
  );
}

const useStyles = makeStyles(({ radii, spacing, tones }) => ({
  short: { padding: spacing.md, borderRadius: radii.md, backgroundColor: tones.warning.tint },
}));
