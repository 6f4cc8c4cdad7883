import { z } from 'zod';

import { userValue } from '@/db/userValues';
import { profileAnswersSchema } from '@/domain/profile/profileAnswers';

const draftSchema = z.object({ step: z.int().min(0).max(4), answers: profileAnswersSchema });

/** The finished steps, so that a phone call or a flat battery doesn't cost the answers. */
export const { read: readOnboardingDraft, write: saveOnboardingDraft } = userValue(
  'onboarding',
  draftSchema.nullable(),
  null,
);
