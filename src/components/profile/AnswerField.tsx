import type { ReactNode } from 'react';

import { Field, type FieldProps } from '@/components/ui/Field';

import { useAnswer } from './useAnswer';

interface AnswerFieldProps extends FieldProps {
  name: 'month' | 'day' | 'year' | 'cm' | 'feet' | 'inches' | 'weight' | 'goal' | 'otherFoods';
  /** Its group shows the error, across the whole width. */
  grouped?: boolean;
}

export function AnswerField({ name, grouped, ...rest }: AnswerFieldProps): ReactNode {
  const { value, change, error, attach } = useAnswer(name);
  return <Field ref={attach} value={value} onChangeText={change} error={grouped ? undefined : error} {...rest} />;
}
