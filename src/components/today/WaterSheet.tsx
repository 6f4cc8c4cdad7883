import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { readWaterMl, typedWaterRange } from '@/domain/diary/typedWater';
import { logWater } from '@/hooks/diary/water';
import { useUnits } from '@/hooks/profile';
import { offerUndo } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatNumberProblem, formatWater } from '@/i18n/format';

export function WaterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useWording();
  const units = useUnits();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const add = (): void => {
    const { value, problem } = readWaterMl(typed, units);
    if (problem) return setError(formatNumberProblem(problem, typedWaterRange(units)));
    offerUndo(t('today.water.added', { amount: formatWater(value, units) }), logWater(value));
    onClose();
  };
  return (
    <Sheet
      title={t('today.water.otherTitle')}
      onClose={onClose}
      footer={<Button grow label={t('today.water.addTyped')} onPress={add} />}
    >
      <Field
        label={t(`today.water.typed.${units}`)}
        inputMode="decimal"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        error={error}
      />
    </Sheet>
  );
}
