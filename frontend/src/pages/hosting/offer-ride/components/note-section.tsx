import { MAX_RIDE_NOTE_LENGTH } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card, Chip, ChipGroup, SectionTitle, TextField } from '@/components';
import { t } from '@/i18n';
import type { RideControl } from '../use-ride-form';

const PHRASES = ['noSmoking', 'smallBag', 'airConditioned', 'onTime', 'teaBreak'] as const;

export function NoteSection({ control }: { control: RideControl }): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name: 'note' });
  return (
    <Card>
      <SectionTitle title={t('hosting.note.title')} />
      <TextField
        ref={ref}
        label={t('hosting.note.title')}
        hideLabel
        placeholder={t('hosting.note.placeholder')}
        multiline
        maxLength={MAX_RIDE_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
      />
      <ChipGroup>
        {PHRASES.map((key) => (
          <PhraseChip
            key={key}
            phrase={t(`hosting.note.phrases.${key}`)}
            note={value}
            onChange={onChange}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

interface PhraseChipProps {
  phrase: string;
  note: string;
  onChange: (note: string) => void;
}

/** Adds its sentence to the note, or takes it out again. */
function PhraseChip({ phrase, note, onChange }: PhraseChipProps): ReactElement {
  const sentence = t('hosting.note.sentence', { phrase });
  const isInNote = note.includes(sentence);
  const parts = isInNote ? note.split(sentence) : [note, sentence];
  const toggled = parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
  return (
    <Chip
      label={phrase}
      selected={isInNote}
      disabled={toggled.length > MAX_RIDE_NOTE_LENGTH}
      onPress={() => onChange(toggled)}
    />
  );
}
