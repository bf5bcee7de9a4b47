import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to one string field of a React Hook Form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange: setValue, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={registerInput}
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.(text);
      }}
      onBlur={() => {
        markTouched();
        onBlur?.();
      }}
    />
  );
}
