import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { fieldLabel, rowLabel, spokenFieldLabel } from '@/i18n/catalogFormat';

import { PartError } from './formParts';

interface RowsCardProps {
  name: 'ingredients' | 'tasks';
  hint: string;
  addLabel: string;
  newRow: () => object;
  /** Draws the fields of the row at a path such as `tasks.2`. */
  Fields: (props: { path: string }) => ReactNode;
}

/** A list in the form, whose rows are added and removed. */
export function RowsCard({ name, hint, addLabel, newRow, Fields }: RowsCardProps): ReactNode {
  const t = useWording();
  const { getValues } = useFormContext();
  const { fields, append, insert, remove } = useFieldArray({ name });

  function removeAt(position: number): void {
    const path = `${name}.${position}`;
    const row = { ...getValues(path) };
    remove(position);
    showNotice(t('catalog.removed', { row: rowLabel(path) }), () => insert(position, row, { shouldFocus: false }));
  }

  return (
    <Card title={fieldLabel(name)}>
      <Text variant="small" color="quiet">
        {hint}
      </Text>
      {fields.map(({ id }, position) => (
        <Card nested key={id}>
          <Row wrap spread>
            <Text strong level={3} color="spruce">
              {rowLabel(`${name}.${position}`)}
            </Text>
            <Button
              pill
              kind="quiet"
              icon="close"
              label={t('catalog.remove')}
              spokenLabel={spokenFieldLabel(`${name}.${position}`, t('catalog.remove'))}
              onPress={() => removeAt(position)}
            />
          </Row>
          <Fields path={`${name}.${position}`} />
        </Card>
      ))}
      <PartError name={name} />
      <Button kind="secondary" icon="add" label={addLabel} onPress={() => append(newRow())} />
    </Card>
  );
}
