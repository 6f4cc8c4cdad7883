import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/recipes/recipe';
import type { ItemLine, ShoppingWeek } from '@/domain/shopping/shoppingList';
import { LONGEST_ITEM } from '@/domain/shopping/shoppingRows';
import { problemOfTyped, splitTypedItems } from '@/domain/shopping/typedItem';
import { removeItem, saveItem, useAddItems, useCategoryOfText } from '@/hooks/shopping/ownItems';
import { useWording } from '@/i18n';

interface ItemSheetProps {
  week: ShoppingWeek;
  /** The item to edit. Without one, the sheet adds an item. */
  line?: ItemLine;
  onClose: () => void;
}

export function ItemSheet({ week, line, onClose }: ItemSheetProps): ReactNode {
  const t = useWording();
  const item = line?.item;
  const savedText = item?.text ?? '';
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: savedText } });
  const text = useWatch({ control, name: 'text' });

  // The category follows the words until the member picks one, now or when the item was added.
  const guessed = useCategoryOfText(text);
  const [picked, setPicked] = useState<FoodCategory | undefined>(
    item?.category === guessed ? undefined : item?.category,
  );
  const category = picked ?? guessed;

  const addItems = useAddItems();
  const save = handleSubmit((values) => {
    onClose();
    const several = item ? [] : splitTypedItems(values.text);
    if (several.length > 1) addItems(week, several);
    else saveItem(week, values.text, category, item);
  });
  const validate = (typed: string): string | undefined => {
    const problem = problemOfTyped(typed);
    return problem && t(`shopping.item.${problem}`, { most: LONGEST_ITEM });
  };

  // Asked beside the field, since iOS can't close a dialog and the sheet under it together.
  const [warnedAbout, setWarnedAbout] = useState(savedText);
  const close = (): void => {
    if ([warnedAbout, savedText, ''].includes(text.trim())) return onClose();
    setWarnedAbout(text.trim());
    setError('text', { message: t('shopping.item.unsaved') });
  };

  return (
    <Sheet
      title={t(item ? 'shopping.item.editTitle' : 'shopping.item.addTitle')}
      onClose={close}
      footer={<Button grow label={t(item ? 'common.save' : 'shopping.item.confirmAdd')} onPress={save} />}
    >
      <FormField
        control={control}
        name="text"
        rules={{ validate }}
        label={t('shopping.item.label')}
        hint={t('shopping.item.hint')}
        autoFocus={!item}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Text strong aria-hidden>
        {t('shopping.item.category')}
      </Text>
      <ChipChoice
        label={t('shopping.item.category')}
        options={FOOD_CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) }))}
        value={category}
        onChange={setPicked}
      />
      {line && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('shopping.item.remove')}
          onPress={() => {
            onClose();
            removeItem(line);
          }}
        />
      )}
    </Sheet>
  );
}
