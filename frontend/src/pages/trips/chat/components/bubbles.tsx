import { istDate, type Message } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connection';
import { serverNow } from '@/clock/server-clock';
import { Button, Text } from '@/components';
import { removeMessage, type OutgoingMessage } from '@/features/chat/chat-outbox';
import { t } from '@/i18n';
import { formatDayTime, formatTime } from '@/i18n/format';
import { useSession } from '@/store/session-store';
import { useStyles } from '../chat.style';

export function SentBubble({
  message: { senderId, text, sentAt },
}: {
  message: Message;
}): ReactElement {
  const styles = useStyles();
  const isMine = useSession(({ userId }) => userId === senderId);
  const isFromToday = istDate(new Date(sentAt)) === istDate(serverNow());
  return (
    <View style={[styles.message, isMine ? styles.myMessage : styles.theirMessage]}>
      <View style={[styles.bubble, isMine ? styles.myBubble : styles.theirBubble]}>
        <Text
          selectable
          variant="bodyLarge"
          color={isMine ? 'onHero' : 'heading'}
          aria-label={isMine ? `${t('trips.chat.you')}: ${text}` : undefined}
        >
          {text}
        </Text>
      </View>
      <Text variant="caption" style={styles.note}>
        {isFromToday ? formatTime(sentAt) : formatDayTime(sentAt)}
      </Text>
    </View>
  );
}

export function UnsentBubble({ message }: { message: OutgoingMessage }): ReactElement {
  const styles = useStyles();
  const progress = t(useIsOnline() ? 'trips.chat.sending' : 'trips.chat.waiting');
  const { text, refusal } = message;
  return (
    <View style={[styles.message, styles.myMessage]}>
      <View style={[styles.bubble, styles.myBubble, styles.unsentBubble]}>
        <Text selectable variant="bodyLarge" color="heading">
          {text}
        </Text>
      </View>
      <Text
        variant="caption"
        color={refusal ? 'danger' : 'textMuted'}
        align="right"
        style={styles.note}
      >
        {refusal ? t('trips.chat.notSent', { reason: refusal }) : progress}
      </Text>
      {refusal ? (
        <Button
          size="small"
          variant="quiet"
          label={t('common.remove')}
          onPress={() => removeMessage(message)}
        />
      ) : null}
    </View>
  );
}
