import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { LOOKUP_TEXT_LIMIT } from '@/domain/lookup/lookupReply';
import type { FoodSearch } from '@/hooks/diary/foodSearch';
import { useWording } from '@/i18n';
import { formatNumber } from '@/i18n/format';

/** `first` is false once the list above it holds a food. */
export function FoodSearchBox({
  search: { text, setText, state, search },
  first,
}: {
  search: FoodSearch;
  first: boolean;
}): ReactNode {
  const t = useWording();
  const error =
    state === 'empty' || state === 'tooLong'
      ? t(`diary.add.${state}`, { limit: formatNumber(LOOKUP_TEXT_LIMIT) })
      : undefined;
  return (
    <Column>
      {state === 'unmatched' && (
        <Banner announced tone="attention" message={t('diary.add.unmatched', { foods: text })} />
      )}
      <Field
        multiline
        label={t(first ? 'diary.add.what' : 'diary.add.more')}
        hint={t('diary.add.example')}
        error={error}
        value={text}
        readOnly={state === 'busy'}
        onChangeText={setText}
        onSubmitEditing={search}
        returnKeyType="search"
        blurOnSubmit
      />
      <Button
        kind={first ? 'primary' : 'secondary'}
        icon="search"
        label={t(state === 'busy' ? 'diary.add.lookingUp' : 'diary.add.lookUp')}
        busy={state === 'busy'}
        onPress={search}
      />
      {state === 'failed' && (
        <Banner tone="error" icon="cloud-offline-outline" message={t('diary.add.needsConnection')} />
      )}
    </Column>
  );
}
