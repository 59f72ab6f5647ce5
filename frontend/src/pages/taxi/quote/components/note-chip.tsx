import { MAX_PICKUP_NOTE_LENGTH } from '@humraah/contract';
import MessageSquareCheck from 'lucide-react-native/icons/message-square-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';

import { Button, Chip, IconButton, Sheet, TextField } from '@/components';
import { t } from '@/i18n';

interface NoteChipProps {
  note: string;
  /** Shows only the icon, which leaves room for the other chips. */
  compact: boolean;
  onChange: (note: string) => void;
}

/** The note is saved to the draft as it is typed, so closing the sheet loses nothing. */
export function NoteChip({ note, compact, onChange }: NoteChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => setIsOpen(true);
  const close = (): void => setIsOpen(false);
  const icon = note.trim() ? MessageSquareCheck : MessageSquareText;
  return (
    <>
      {compact ? (
        <IconButton variant="outlined" icon={icon} label={t('taxi.note.title')} onPress={open} />
      ) : (
        <Chip
          icon={icon}
          label={t('taxi.note.chip')}
          accessibilityLabel={t('taxi.note.title')}
          onPress={open}
        />
      )}
      <Sheet visible={isOpen} title={t('taxi.note.title')} onClose={close}>
        <NoteField initial={note} onChange={onChange} onSubmit={close} />
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </>
  );
}

interface NoteFieldProps {
  initial: string;
  onChange: (note: string) => void;
  onSubmit: () => void;
}

// The field keeps its own copy of the text. A sheet gets new props one render late, which would
// make the cursor jump.
function NoteField({ initial, onChange, onSubmit }: NoteFieldProps): ReactElement {
  const [text, setText] = useState(initial);
  return (
    <TextField
      label={t('taxi.note.label')}
      placeholder={t('taxi.note.example')}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChange(typed);
      }}
      maxLength={MAX_PICKUP_NOTE_LENGTH}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
