import { useController, useFormContext, type ControllerRenderProps } from 'react-hook-form';

import type { ProfileAnswers } from '@/domain/profile/profileAnswers';

import type { AnswerName } from './profileForm';

// A group of fields shows its error once, under the name of its first.
const ERROR_OWNER: Partial<Record<AnswerName, AnswerName>> = { day: 'month', year: 'month', inches: 'feet' };

type Answer<Name extends AnswerName> = Pick<ControllerRenderProps<ProfileAnswers, Name>, 'value'> & {
  change: (value: ProfileAnswers[Name]) => void;
  error: string | undefined;
  /** Give it to an input, which then gets the focus when its answer is refused. */
  attach: (input: unknown) => void;
};

/** One answer of the surrounding profile form. Changing it takes its error away until the next check. */
export function useAnswer<Name extends AnswerName>(name: Name): Answer<Name> {
  const { control, clearErrors } = useFormContext<ProfileAnswers>();
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    attach: field.ref,
    error: fieldState.error?.message,
    change: (value) => {
      field.onChange(value);
      clearErrors(ERROR_OWNER[name] ?? name);
    },
  };
}
