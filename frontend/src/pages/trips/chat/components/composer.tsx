import { cleanTypedText, MAX_MESSAGE_LENGTH, type TripRole } from '@humraah/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { Chip, ChipRow, FieldMessage, IconButton, Row } from '@/components';
import { MAX_FONT_SCALE } from '@/components/text';
import { queueMessage, setDraft, useDraft } from '@/features/chat/chat-outbox';
import { useSingleTap } from '@/hooks/use-single-tap';
import { t } from '@/i18n';
import { useTheme } from '@/theme';
import { useStyles } from '../chat.style';

const QUICK_REPLIES = {
  rider: ['atPickup', 'coming', 'whereAreYou', 'okay'],
  driver: ['onMyWay', 'arrived', 'traffic', 'whereAreYou', 'okay'],
  passenger: ['whereToMeet', 'atPickup', 'late', 'okay'],
  host: ['onMyWay', 'arrived', 'late', 'whereToMeet', 'okay'],
} as const;

interface ComposerProps {
  tripRef: string;
  recipientId: string;
  role: TripRole;
}

export function Composer({ tripRef, recipientId, role }: ComposerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const thread = { tripRef, recipientId };
  const draft = useDraft(thread);
  const typed = cleanTypedText(draft);
  const isTooLong = typed.length > MAX_MESSAGE_LENGTH;
  const quickReplies = QUICK_REPLIES[role].map((reply) => t(`trips.chat.quick.${reply}`));

  const send = useSingleTap((text: string) => {
    queueMessage({ ...thread, text });
    setDraft(thread, '');
  });

  return (
    <>
      {typed === '' && (
        <ChipRow>
          {quickReplies.map((text) => (
            <Chip key={text} label={text} onPress={() => send(text)} />
          ))}
        </ChipRow>
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          accessibilityLabel={t('trips.chat.message')}
          placeholder={t('trips.chat.message')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={(text) => setDraft(thread, text)}
          style={[styles.input, draft === '' && styles.emptyInput]}
        />
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          size="large"
          label={t('trips.chat.send')}
          disabled={typed === '' || isTooLong}
          onPress={() => send(typed)}
        />
      </Row>
      {isTooLong && <FieldMessage error="message_too_long" />}
    </>
  );
}
