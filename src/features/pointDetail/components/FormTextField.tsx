import type { ComponentProps, ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import type { PointFormValues, PointTextField } from '../../../domain/forms/pointForm';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  readonly name: PointTextField;
}

/** A `TextField` bound to the point form. Its callbacks run after the form has the new text. */
export function FormTextField(props: FormTextFieldProps): ReactElement {
  const { name, onChangeText, onBlur, ...inputProps } = props;
  return (
    <Controller<PointFormValues, PointTextField>
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={() => {
            onBlur?.();
            field.onBlur();
          }}
        />
      )}
    />
  );
}
