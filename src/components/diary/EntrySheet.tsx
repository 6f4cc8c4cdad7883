import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Saved } from '@/domain/sync/rowKinds';
import { deleteEntry, editEntry } from '@/hooks/diary/entries';
import { offerUndo } from '@/hooks/undo';
import { useWording } from '@/i18n';

import { AmountEditor } from './AmountEditor';
import { DayChoice } from './DayChoice';
import { MealChoice } from './MealChoice';

export function EntrySheet({ entry, onClose }: { entry: Saved<'food_log'>; onClose: () => void }): ReactNode {
  const t = useWording();
  const [edited, setEdited] = useState(entry);
  const [readable, setReadable] = useState(true);
  const save = (): void => {
    if (edited !== entry) offerUndo(t('diary.entry.saved', { food: entry.name }), editEntry(entry, edited));
    onClose();
  };
  const remove = (): void => {
    offerUndo(t('diary.entry.deleted', { food: entry.name }), deleteEntry(entry));
    onClose();
  };
  return (
    <Sheet
      title={entry.name}
      onClose={onClose}
      footer={<Button grow label={t('common.save')} disabled={!readable} onPress={save} />}
    >
      <AmountEditor
        food={edited}
        portions={entry.portion ? [entry.portion] : []}
        onChange={(food, canBeRead) => {
          setEdited(food);
          setReadable(canBeRead);
        }}
      />
      <MealChoice value={edited.meal_type} onChange={(meal_type) => setEdited({ ...edited, meal_type })} />
      <DayChoice value={edited.date} onChange={(date) => setEdited({ ...edited, date })} />
      <Button kind="danger" icon="trash-outline" label={t('common.delete')} onPress={remove} />
    </Sheet>
  );
}
