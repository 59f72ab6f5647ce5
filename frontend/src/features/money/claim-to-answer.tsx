import { formatRupees, isPaidDirectly, objectionTextSchema } from '@humraah/contract';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { BillProps } from './bills';

/** Tells a payer why money is asked of them, and takes their answer. */
export function ClaimToAnswer({ bill, variant }: BillProps): ReactElement {
  const isOnline = useIsOnline();
  const accept = useAction(api.acceptClaim);
  const [isObjecting, setIsObjecting] = useState(false);
  const { id, claimCause, claimEndsAt, method } = bill.lead;
  const isPaidOnAccepting = claimCause === 'tolls' && !isPaidDirectly(method);
  const amount = formatRupees(bill.totalPaise);

  return (
    <>
      {claimCause && (
        <Notice
          tone="warning"
          message={t(`claims.cause.${claimCause}`, { name: bill.receiverName })}
        />
      )}
      <OfflineReason />
      <Button
        variant={variant}
        label={
          isPaidOnAccepting
            ? t(`tolls.payBy.${method}`, { amount })
            : t('claims.accept', { amount })
        }
        disabled={!isOnline}
        loading={accept.isPending}
        onPress={() => accept.mutate({ id })}
      />
      <Button
        variant="secondary"
        label={t('claims.object.action')}
        disabled={!isOnline}
        onPress={() => setIsObjecting(true)}
      />
      {claimEndsAt ? (
        <Text variant="caption" align="center">
          {t('claims.deadline', { when: formatDayTime(claimEndsAt) })}
        </Text>
      ) : null}
      {isObjecting && (
        <NoteSheet
          title={t('claims.object.title', { amount })}
          subtitle={t('claims.object.hint')}
          field={{ label: t('claims.object.label'), multiline: true }}
          schema={objectionTextSchema}
          confirmLabel={t('claims.object.confirm')}
          send={(text) => api.objectToClaim({ id, text })}
          doneMessage={t('claims.object.done')}
          onClose={() => setIsObjecting(false)}
        />
      )}
    </>
  );
}

/** A claim that its payer has objected to. They can still change their mind. */
export function ObjectedClaim({ bill }: Pick<BillProps, 'bill'>): ReactElement {
  const isOnline = useIsOnline();
  const accept = useAction(api.acceptClaim);
  return (
    <>
      <Notice icon={Scale} title={t('claims.withStaff')} message={t('claims.youObjected')} />
      <Button
        variant="quiet"
        size="small"
        label={t('claims.acceptInstead')}
        disabled={!isOnline}
        loading={accept.isPending}
        onPress={() => accept.mutate({ id: bill.lead.id })}
      />
    </>
  );
}
