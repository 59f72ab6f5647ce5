import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PICKUP_NOTE_LENGTH, pickupNoteSchema, type SavedPlace } from '@humraah/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, FormTextField, Icon, Text, Touchable } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import { nameSavedPlace } from '@/features/places/saved-place';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';

/** Shows a saved place's flat or gate line, and opens a sheet to change it. */
export function PickupNoteButton({ saved }: { saved: SavedPlace }): ReactElement {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { pickupNote } = saved;
  const color = pickupNote ? 'textSecondary' : 'primary';
  const label = pickupNote || t('places.note.add');
  return (
    <>
      <Touchable
        aria-label={`${nameSavedPlace(saved)}: ${label}`}
        onPress={() => setIsEditing(true)}
        style={styles.line}
      >
        <Icon icon={pickupNote ? DoorOpen : Plus} size={16} color={color} />
        <Text variant="label" color={color} style={styles.text}>
          {label}
        </Text>
      </Touchable>
      {isEditing && <PickupNoteSheet saved={saved} onClose={() => setIsEditing(false)} />}
    </>
  );
}

interface PickupNoteSheetProps {
  saved: SavedPlace;
  onClose: () => void;
}

function PickupNoteSheet({ saved, onClose }: PickupNoteSheetProps): ReactElement {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ pickupNote: pickupNoteSchema })),
    defaultValues: { pickupNote: saved.pickupNote },
  });
  const save = useAction(api.savePlace, {
    onSuccess: onClose,
    onError: (error) => setError('pickupNote', { message: describeFailure(error) }),
  });
  const submit = handleSubmit(({ pickupNote }) => save.mutate({ ...saved, pickupNote }));

  return (
    <FormSheet
      title={nameSavedPlace(saved)}
      subtitle={saved.place.label}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="pickupNote"
        label={t('places.note.label')}
        placeholder={t('places.note.example')}
        hint={t('places.note.hint')}
        maxLength={MAX_PICKUP_NOTE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} loading={save.isPending} onPress={submit} />
    </FormSheet>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingVertical: spacing.sm,
    // The line starts under the row's name, past its icon.
    paddingLeft: 64,
    paddingRight: spacing.lg,
  },
  text: { flex: 1 },
}));
