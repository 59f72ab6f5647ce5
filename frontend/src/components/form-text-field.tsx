import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

type UnboundProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

interface FormTextFieldProps<Values extends FieldValues, Output> extends UnboundProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Tidies the text as it is typed, such as by grouping digits. */
  format?: (typed: string) => string;
}

/** Binds a TextField to react-hook-form, which focuses it when a submit finds it invalid. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  format,
  ...rest
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState, formState }) => (
        <TextField
          {...rest}
          ref={field.ref}
          value={String(field.value ?? '')}
          onChangeText={(typed) => field.onChange(format ? format(typed) : typed)}
          onBlur={field.onBlur}
          error={fieldState.error?.message ?? error}
          submitCount={formState.submitCount}
        />
      )}
    />
  );
}
