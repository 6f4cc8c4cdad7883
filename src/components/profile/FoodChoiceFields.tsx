import { useDeferredValue, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { FoodDrawing } from '@/components/ui/FoodPicture';
import { Column, Row } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { nameOrder } from '@/domain/lists/textOrder';
import { toggled } from '@/domain/lists/toggled';
import { idleDislikes } from '@/domain/plans/menu';
import { TYPED_DISLIKES } from '@/domain/profile/profile';
import { readTypedDislikes } from '@/domain/profile/profileAnswers';
import { DIET_FLAGS, FOOD_TAGS, TAGS_RULED_OUT } from '@/domain/recipes/tags';
import { useRecipes } from '@/hooks/catalogData';
import { useWording } from '@/i18n';
import { formatList } from '@/i18n/format';

import { AnswerField } from './AnswerField';
import { useAnswer } from './useAnswer';

export function DietFields(): ReactNode {
  const t = useWording();
  const { value, change } = useAnswer('diet_flags');
  return (
    <>
      <Column gap="small">
        {DIET_FLAGS.map((flag) => (
          <OptionRow
            key={flag}
            label={t(`common.diet.${flag}`)}
            detail={t(`onboarding.dietDetail.${flag}`)}
            checked={value.includes(flag)}
            onPress={() => change(toggled(value, flag))}
          />
        ))}
      </Column>
      <Banner message={t('onboarding.allergy')} />
    </>
  );
}

function IdleDislikes(): ReactNode {
  const t = useWording();
  const { items } = useRecipes();
  const typed = useDeferredValue(useAnswer('otherFoods').value);
  const idle = items.length > 0 ? idleDislikes(items, readTypedDislikes(typed).slice(0, TYPED_DISLIKES.most)) : [];
  return idle.length > 0 && <Banner message={t('onboarding.otherFoods.idle', { foods: formatList(idle) })} />;
}

export function DislikeFields(): ReactNode {
  const t = useWording();
  const { value, change } = useAnswer('disliked_tags');
  const ruledOut = useAnswer('diet_flags').value.flatMap((flag) => TAGS_RULED_OUT[flag]);
  const chips = FOOD_TAGS.filter((tag) => !ruledOut.includes(tag))
    .map((tag) => ({ tag, label: t(`common.tag.${tag}`) }))
    .sort((a, b) => nameOrder(a.label, b.label));
  return (
    <>
      <Row wrap>
        {chips.map(({ tag, label }) => (
          <Chip
            key={tag}
            label={label}
            picture={<FoodDrawing name={tag} size={24} />}
            selected={value.includes(tag)}
            onPress={() => change(toggled(value, tag))}
          />
        ))}
      </Row>
      <AnswerField
        name="otherFoods"
        label={t('onboarding.otherFoods.label')}
        hint={t('onboarding.otherFoods.hint')}
        autoCapitalize="none"
      />
      <IdleDislikes />
    </>
  );
}
