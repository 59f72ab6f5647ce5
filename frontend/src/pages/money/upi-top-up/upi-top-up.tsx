import { formatRupees } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Button, Card, Column, FormTextField, Notice, Screen, SectionTitle } from '@/components';
import { UnsavedChanges } from '@/components/unsaved-changes';
import { PayByUpi } from '@/features/money/pay-by-upi';
import { ShowQrButton } from '@/features/money/qr-buttons';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

import { PendingTopUp } from './components/pending-top-up';
import { useUpiTopUp, type UpiTopUpScreen } from './use-upi-top-up';

/** Banks keep only Latin letters in a transfer's name and note, so this is not translated. */
const PAYEE_NAME = 'Humraah';

export function UpiTopUpPage({ route }: ScreenProps<'UpiTopUp'>): ReactElement {
  const screen = useUpiTopUp(route.params.topUp);
  const { topUp } = screen;
  if (topUp.status === 'pending') return <PendingTopUp topUp={topUp} />;

  return (
    <Screen
      title={t('upiTopUp.title')}
      footer={
        <>
          <OfflineReason />
          <Button
            label={t('upiTopUp.submit')}
            disabled={!screen.canSubmit}
            loading={screen.isSending}
            onPress={screen.submit}
          />
        </>
      }
    >
      {topUp.status === 'started' ? <Steps {...screen} /> : <Correction {...screen} />}
      <UnsavedChanges exist={screen.hasUnsentText} />
    </Screen>
  );
}

function Steps({ topUp: { amountPaise, code }, config, control }: UpiTopUpScreen): ReactElement {
  return (
    <>
      <Column gap="sm">
        <SectionTitle title={t('upiTopUp.pay', { amount: formatRupees(amountPaise) })} />
        <QueryView query={config}>
          {({ operatorUpiId: upiId }) => {
            // The code comes first, because bank statements cut a long note short.
            const request = { upiId, name: PAYEE_NAME, amountPaise, note: `${code} ${PAYEE_NAME}` };
            return (
              <Card>
                <PayByUpi
                  request={request}
                  advice={t('upiTopUp.advice')}
                  variant="tonal"
                  qrButton={<ShowQrButton request={request} />}
                />
              </Card>
            );
          }}
        </QueryView>
      </Column>
      <Column gap="sm">
        <SectionTitle title={t('upiTopUp.enter')} />
        <Card>
          <ReferenceField control={control} />
        </Card>
      </Column>
    </>
  );
}

/** It offers no way to pay, because the user's money may already have left their bank. */
function Correction({ topUp, control }: UpiTopUpScreen): ReactElement {
  return (
    <>
      <Notice
        tone="danger"
        title={t('upiTopUp.rejected.title')}
        message={topUp.rejectionReason ?? ''}
      />
      <Card>
        <FormTextField
          control={control}
          name="amount"
          label={t('upiTopUp.rejected.amount')}
          prefix="₹"
          keyboardType="decimal-pad"
        />
        <ReferenceField control={control} />
      </Card>
      <Notice tone="neutral" message={t('upiTopUp.rejected.advice')} />
    </>
  );
}

function ReferenceField({ control }: Pick<UpiTopUpScreen, 'control'>): ReactElement {
  return (
    <FormTextField
      control={control}
      name="reference"
      label={t('upiTopUp.reference')}
      hint={t('upiTopUp.referenceHint')}
      keyboardType="number-pad"
      returnKeyType="done"
    />
  );
}
