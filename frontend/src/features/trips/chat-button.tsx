import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { useChat } from '@/api/chat';
import { IconButton } from '@/components';
import { t } from '@/i18n';
import type { TripButtonProps } from './trip-button';

export function ChatButton({ tripRef, variant = 'tonal', compact }: TripButtonProps): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useChat(tripRef).data?.unreadCount;
  const label = t('trips.chat.title');
  return (
    <IconButton
      icon={MessageCircle}
      variant={variant}
      label={label}
      caption={compact ? undefined : label}
      badge={unreadCount}
      onPress={() => navigation.navigate('Chat', { tripRef })}
    />
  );
}
