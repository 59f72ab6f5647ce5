import { formatRupees, type Standing, type UserCase } from '@humraah/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Button, Card, Column, Notice, RatingLabel, Row, Stars, Text } from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { RulingSheet, type Ruling } from '@/features/staff/ruling-sheet';
import { t } from '@/i18n';
import { useStyles } from '../staff-queue.style';
import { QueueList } from './queue-list';

const VERDICTS: Record<Standing, Ruling['verdict'][]> = {
  flagged: ['suspend', 'clear'],
  suspended: ['restore'],
  indebted: ['clearDebt'],
};

export function UserQueue({ standing }: { standing: Standing }): ReactElement {
  const [ruling, setRuling] = useState<Ruling>();
  return (
    <>
      <QueueList queue={standing} load={({ cursor }) => api.listUserCases({ standing, cursor })}>
        {(user) => (
          <UserCard
            user={user}
            standing={standing}
            onRule={(verdict) => setRuling({ verdict, user })}
          />
        )}
      </QueueList>
      {ruling && <RulingSheet {...ruling} onClose={() => setRuling(undefined)} />}
    </>
  );
}

interface UserCardProps {
  user: UserCase;
  standing: Standing;
  onRule: (verdict: Ruling['verdict']) => void;
}

function UserCard({ user, standing, onRule }: UserCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <UserAvatar user={user} />
        <Column grow align="flex-start">
          <Text variant="row">{user.name}</Text>
          <RatingLabel rating={user.ratingAvg} count={user.ratingCount} />
        </Column>
      </Row>
      {standing === 'flagged' && <Comments comments={user.comments} />}
      {standing === 'suspended' && user.suspendedReason ? (
        <Notice tone="neutral" icon={Ban} message={user.suspendedReason} />
      ) : null}
      {user.earlierDebtPaise > 0 && (
        <Notice
          tone="neutral"
          message={t('staff.user.earlierDebt', { amount: formatRupees(user.earlierDebtPaise) })}
        />
      )}
      <Row gap="md">
        {VERDICTS[standing].map((verdict) => (
          <Button
            key={verdict}
            grow
            size="small"
            variant={verdict === 'suspend' ? 'quietDanger' : 'tonal'}
            label={t(`staff.user.${verdict}.action`)}
            onPress={() => onRule(verdict)}
          />
        ))}
      </Row>
    </Card>
  );
}

function Comments({ comments }: Pick<UserCase, 'comments'>): ReactElement {
  const styles = useStyles();
  if (comments.length === 0) return <Text color="textSecondary">{t('staff.user.noComments')}</Text>;
  return (
    <Column gap="md" style={styles.comment}>
      {comments.map(({ stars, comment }, idx) => (
        <Column key={idx} gap="xs" align="flex-start">
          <Stars value={stars} size={14} />
          <Text>{comment}</Text>
        </Column>
      ))}
    </Column>
  );
}
