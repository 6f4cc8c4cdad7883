import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import type { AnswerName } from '@/components/profile/profileForm';
import { Text } from '@/components/ui/Text';
import type { ProfileAnswers } from '@/domain/profile/profileAnswers';

/** Repeats beside Next why it did nothing, since the field's own error may be out of sight. That one is announced. */
export function FirstProblem({ answers }: { answers: readonly AnswerName[] }): ReactNode {
  const { errors } = useFormState<ProfileAnswers>();
  const message = answers.map((name) => errors[name]?.message).find(Boolean);
  return message ? (
    <Text aria-hidden testID="first-problem" variant="small" strong color="red">
      {message}
    </Text>
  ) : null;
}
