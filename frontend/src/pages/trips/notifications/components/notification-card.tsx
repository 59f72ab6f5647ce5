import type { AppNotification } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Card, Column, IconTile, Row, Text } from '@/components';
import { wordNotification } from '@/features/notifications/wording';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { categoryOf, SUBJECT_ICONS } from '../categories';
import { useStyles } from '../notifications.style';

interface NotificationCardProps {
  notification: AppNotification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const styles = useStyles();
  const { title, body } = wordNotification(notification);
  const [subject, tone] = categoryOf(notification.kind);
  const isUnread = notification.readAt === null;
  const ago = formatAgo(notification.createdAt);
  const spoken = [isUnread && t('notifications.unread'), title, body, ago]
    .filter(Boolean)
    .join('. ');

  return (
    <Card onPress={onPress} accessibilityLabel={spoken} style={styles.item}>
      <Row gap="md" align="flex-start">
        <IconTile icon={SUBJECT_ICONS[subject]} tone={tone} size={44} badge={isUnread} />
        <Column grow gap="xs">
          <Text variant="row" weight={isUnread ? 'bold' : 'medium'}>
            {title}
          </Text>
          <Text color="textSecondary">{body}</Text>
          <Text variant="caption">{ago}</Text>
        </Column>
      </Row>
    </Card>
  );
}
