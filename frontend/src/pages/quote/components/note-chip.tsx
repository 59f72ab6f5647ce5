import { MAX_PICKUP_NOTE_LENGTH } from '@humraah/contract';
import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';

import { Button, Chip, Sheet, TextField } from '../../../components';
import { t } from '../../../i18n';

/** Every letter goes straight into the draft, so closing the sheet loses nothing. */
export function NoteChip({
  note,
  onChange,
}: {
  note: string;
  onChange: (note: string) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        icon={note.trim() ? Check : MessageSquareText}
        label={t('taxi.note.chip')}
        accessibilityLabel={t('taxi.note.title')}
        onPress={() => setIsOpen(true)}
      />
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

// A sheet gets new props a render late, which would make the cursor jump, so the text is held here.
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
