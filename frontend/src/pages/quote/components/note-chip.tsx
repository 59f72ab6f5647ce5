import { MAX_PICKUP_NOTE_LENGTH } from '@humraah/contract';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';

import { Button, Chip, Sheet, TextField } from '../../../components';
import { t } from '../../../i18n';
import { useStyles } from '../quote.style';

/** Every letter goes straight into the draft, so closing the sheet loses nothing. */
export function NoteChip({
  note,
  onChange,
}: {
  note: string;
  onChange: (note: string) => void;
}): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        icon={MessageSquareText}
        label={note.trim() || t('taxi.note.title')}
        onPress={() => setIsOpen(true)}
        style={styles.noteChip}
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
      autoFocus
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
