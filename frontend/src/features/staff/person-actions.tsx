import { formatPhone, type ReportedUser } from '@humraah/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { Button, Column, Row, Tag, Text } from '@/components';
import { openOrCopy } from '@/features/links/open-outside';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { RulingSheet, type Ruling } from './ruling-sheet';

interface PersonActionsProps {
  user: ReportedUser;
  /** The look at the number is logged against this trip. */
  tripRef?: string;
}

/** Lets staff ring a person, and suspend or restore them. The number is fetched only on a tap. */
export function PersonActions({ user, tripRef }: PersonActionsProps): ReactElement {
  const [openVerdict, setOpenVerdict] = useState<Ruling['verdict']>();
  const ring = useAction(() => api.viewPhone({ id: user.id, tripRef }), {
    onSuccess: ({ phone }) => openOrCopy(`tel:${phone}`, formatPhone(phone)),
  });
  const { accountState } = user;
  const verdict = accountState === 'suspended' ? 'restore' : 'suspend';

  return (
    <Column gap="sm">
      {accountState !== 'active' && (
        <Row>
          <Tag
            status
            tone={accountState === 'suspended' ? 'danger' : 'neutral'}
            label={t(`staff.user.state.${accountState}`)}
          />
        </Row>
      )}
      {ring.data && (
        <Text variant="title" selectable>
          {formatPhone(ring.data.phone)}
        </Text>
      )}
      {accountState !== 'deleted' && (
        <Row gap="md">
          <Button
            grow
            size="small"
            variant="tonal"
            icon={Phone}
            label={t('alerts.person.call')}
            accessibilityLabel={t('alerts.person.callName', { name: nameOf(user) })}
            loading={ring.isPending}
            onPress={() => ring.mutate()}
          />
          <Button
            grow
            size="small"
            variant={verdict === 'suspend' ? 'quietDanger' : 'quiet'}
            label={t(`staff.user.${verdict}.action`)}
            onPress={() => setOpenVerdict(verdict)}
          />
        </Row>
      )}
      {openVerdict && (
        <RulingSheet verdict={openVerdict} user={user} onClose={() => setOpenVerdict(undefined)} />
      )}
    </Column>
  );
}
