import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Our words for a value that the schema refuses. An error set with type `server` keeps its own. */
  invalidMessage?: string;
}

/** A TextField bound to react-hook-form, which focuses it when a submit finds it wrong. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  invalidMessage,
  error,
  ...rest
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error: fieldError } }) => {
        const ownWords = fieldError && fieldError.type !== 'server' ? invalidMessage : undefined;
        return (
          <TextField
            {...rest}
            ref={field.ref}
            value={String(field.value ?? '')}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            error={ownWords ?? fieldError?.message ?? error}
          />
        );
      }}
    />
  );
}
