import type { ReportedUser } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { Button, Column, Row, Tag } from '@/components';
import { t } from '@/i18n';
import { RingButton } from './ring-button';
import { RulingSheet, type Ruling } from './ruling-sheet';

interface PersonActionsProps {
  user: ReportedUser & { hasPhone?: boolean };
  /** The look at the number is logged against this trip. */
  tripRef?: string;
}

/** Lets staff ring a person, and suspend or restore them. */
export function PersonActions({ user, tripRef }: PersonActionsProps): ReactElement {
  const [openVerdict, setOpenVerdict] = useState<Ruling['verdict']>();
  const { id, name, accountState } = user;
  const verdict = accountState === 'suspended' ? 'restore' : 'suspend';
  const ruleButton = (
    <Button
      grow
      size="small"
      variant={verdict === 'suspend' ? 'quietDanger' : 'quiet'}
      label={t(`staff.user.${verdict}.action`)}
      onPress={() => setOpenVerdict(verdict)}
    />
  );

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
      {accountState !== 'deleted' && (
        <RingButton name={name} whose={{ id, tripRef }} beside={ruleButton} />
      )}
      {accountState === 'deleted' && user.hasPhone && (
        <RingButton name={name} whose={{ id, tripRef }} />
      )}
      {openVerdict && (
        <RulingSheet verdict={openVerdict} user={user} onClose={() => setOpenVerdict(undefined)} />
      )}
    </Column>
  );
}
