import { zodResolver } from '@hookform/resolvers/zod';
import { staffNoteSchema } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, Chip, ChipGroup, FormTextField, showToast } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import type { TextFieldProps } from '@/components/text-field';

interface NoteSheetProps {
  title: string;
  subtitle: string;
  field: Pick<
    TextFieldProps,
    'label' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'keyboardType'
  >;
  schema?: z.ZodType<string, string>;
  /**
   * A screen that keeps the unsent text passes it here, and the sheet then closes without asking.
   */
  draft?: string;
  /** The field starts with this when the user edits what they sent before. */
  savedText?: string;
  /** Each suggestion is a chip that fills the field with its text. */
  suggestions?: { label: string; text: string }[];
  confirmLabel: string;
  destructive?: boolean;
  send: (text: string) => Promise<unknown>;
  doneMessage: string;
  onDone?: () => void;
  onClose: (unsentText: string) => void;
}

/** Asks for the text that an action needs, such as a reason or a bank reference, and sends it. */
export function NoteSheet({
  schema = staffNoteSchema,
  draft,
  ...props
}: NoteSheetProps): ReactElement {
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: draft ?? props.savedText ?? '' },
  });
  const action = useAction(props.send, {
    onSuccess: () => {
      showToast(props.doneMessage, { kind: 'success' });
      props.onClose('');
      props.onDone?.();
    },
    onError: (error) => setError('text', { message: describeFailure(error) }),
  });

  return (
    <FormSheet
      title={props.title}
      subtitle={props.subtitle}
      hasUnsavedText={formState.isDirty && draft === undefined}
      onClose={() => props.onClose(getValues('text'))}
    >
      {props.suggestions && (
        <ChipGroup>
          {props.suggestions.map(({ label, text }) => (
            <Chip
              key={label}
              label={label}
              onPress={() => setValue('text', text, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField {...props.field} control={control} name="text" />
      <Button
        variant={props.destructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        loading={action.isPending}
        onPress={handleSubmit(({ text }) => action.mutate(text))}
      />
    </FormSheet>
  );
}
