import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './confirm-dialog';

interface LeaveQuestionProps {
  isNeeded: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  onLeave?: () => void;
}

/** Asks before a screen with unsaved text is left, by its arrow, a swipe or Android's back button. */
export function LeaveQuestion({ isNeeded, onLeave, ...words }: LeaveQuestionProps): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isNeeded, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      {...words}
      visible={leaving !== undefined}
      destructive
      onConfirm={() => {
        onLeave?.();
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
