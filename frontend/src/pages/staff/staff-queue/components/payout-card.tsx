import type { PayoutCase } from '@humraah/contract';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Button, Column, IconButton, Notice, Row, showToast, Text } from '@/components';
import { device } from '@/device/current';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { useSession } from '@/store/session-store';
import { useStyles } from '../staff-queue.style';
import { PayoutSources } from './payout-sources';
import { TransferCard } from './transfer-card';

interface PayoutCardProps {
  payout: PayoutCase;
  onClaim: () => void;
  onMarkSent: () => void;
  onRedirect: () => void;
}

export function PayoutCard(props: PayoutCardProps): ReactElement {
  const { userId, userName, cause, createdAt, amountPaise, refusingCard } = props.payout;
  return (
    <TransferCard
      userId={userId}
      name={userName}
      caption={`${t(`staff.payout.cause.${cause}`)} · ${formatAgo(createdAt)}`}
      amountPaise={amountPaise}
    >
      <PayoutSources payout={props.payout} />
      {refusingCard && (
        <Notice
          tone="warning"
          message={t('staff.payout.cardRefused', refusingCard)}
          action={{
            label: t('staff.payout.copyCharge'),
            onPress: () => copy(refusingCard.processorRef, t('staff.payout.chargeCopied')),
          }}
        />
      )}
      <NextStep {...props} />
    </TransferCard>
  );
}

/**
 * Only the staff member who claimed the transfer sees the UPI ID, so that two people cannot both
 * send it.
 */
function NextStep({ payout, onClaim, onMarkSent, onRedirect }: PayoutCardProps): ReactElement {
  const staffId = useSession((session) => session.userId);
  const { upiId, claimedBy } = payout;

  if (!upiId) return <UpiId upiId={null} onChange={onRedirect} />;
  if (!claimedBy) {
    return (
      <Button variant="tonal" size="small" label={t('staff.payout.claim')} onPress={onClaim} />
    );
  }
  if (claimedBy.id !== staffId) {
    return (
      <Notice
        tone="neutral"
        message={t('staff.payout.claimedBy', { name: nameOf(claimedBy) })}
        action={{ label: t('staff.payout.takeOver'), onPress: onClaim }}
      />
    );
  }
  return (
    <>
      <UpiId upiId={upiId} onChange={onRedirect} />
      <Button size="small" label={t('staff.payout.markSent')} onPress={onMarkSent} />
    </>
  );
}

function UpiId({ upiId, onChange }: { upiId: string | null; onChange: () => void }): ReactElement {
  return (
    <Row style={useStyles().upiId}>
      <Column grow>
        <Text variant="label" color={upiId ? 'heading' : 'warning'}>
          {upiId ?? t('staff.payout.noUpiId')}
        </Text>
      </Column>
      {upiId ? (
        <IconButton
          icon={Copy}
          label={t('staff.payout.copy')}
          onPress={() => copy(upiId, t('staff.payout.copied'))}
        />
      ) : null}
      <IconButton icon={Pencil} label={t('staff.payout.redirect')} onPress={onChange} />
    </Row>
  );
}

async function copy(text: string, confirmation: string): Promise<void> {
  await device().links.copy(text);
  showToast(confirmation, { kind: 'success' });
}
