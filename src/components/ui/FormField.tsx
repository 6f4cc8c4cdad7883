import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

type FormFieldProps<Values extends FieldValues, Output> = Pick<
  UseControllerProps<Values, FieldPath<Values>, Output>,
  'control' | 'name' | 'rules'
> &
  Omit<FieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

/** A Field bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  rules,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} {...rest} />;
}
