import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { findTextError, type TextRule } from '@/lib/utils/validation';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'ref'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** One of `textRules`. */
  rule?: TextRule;
  /** A further check, which returns its message. */
  findError?: (text: string) => string | undefined;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rule,
  findError,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text) => (rule && findTextError(text, rule)) ?? findError?.(text) },
  });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      characterLimit={rule?.maxLength}
      {...props}
    />
  );
}
