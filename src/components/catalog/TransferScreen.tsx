import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { shareCatalogFile, shareExampleFile, useCatalogImport } from '@/hooks/catalog/transfer';
import { useServerAction } from '@/hooks/serverAction';
import { useWording } from '@/i18n';

function ImportCard(): ReactNode {
  const t = useWording();
  const { step, chooseFile, confirm } = useCatalogImport();
  const example = useServerAction();
  const changesNothing = step.state === 'checked' && step.report.added + step.report.replaced === 0;
  return (
    <Card title={t('catalog.import.title')}>
      <Text color="quiet">{t('catalog.import.explain')}</Text>
      <Button
        kind="secondary"
        icon="document-outline"
        label={t('catalog.import.choose')}
        busy={step.state === 'busy'}
        onPress={chooseFile}
      />
      {changesNothing && <Banner announced message={t('catalog.import.nothingNew', { name: step.file.name })} />}
      {step.state === 'checked' && !changesNothing && (
        <Banner
          announced
          title={t('catalog.import.checked', { name: step.file.name })}
          message={t('catalog.import.report', step.report)}
        >
          <Button label={t('catalog.import.confirm')} onPress={confirm} />
        </Banner>
      )}
      {step.state === 'imported' && (
        <Banner
          announced
          tone="good"
          title={t('catalog.import.done')}
          message={t('catalog.import.report', step.report)}
        />
      )}
      {step.state === 'failed' && (
        <Banner tone="error" message={step.message}>
          {step.problems.map((problem, position) => (
            <Text key={position} selectable variant="small">
              {problem}
            </Text>
          ))}
        </Banner>
      )}
      <Button kind="quiet" label={t('catalog.import.example')} onPress={() => example.run(shareExampleFile)} />
      {example.failure ? <Banner tone="error" message={example.failure} /> : null}
    </Card>
  );
}

export function TransferScreen(): ReactNode {
  const t = useWording();
  const { busy, failure, run } = useServerAction();
  return (
    <Screen title={t('catalog.transfer')}>
      <ImportCard />
      <Card title={t('catalog.export.title')}>
        <Text color="quiet">{t('catalog.export.explain')}</Text>
        <Button
          kind="secondary"
          icon="download-outline"
          label={t('catalog.export.action')}
          busy={busy}
          onPress={() => run(shareCatalogFile)}
        />
        {failure ? <Banner tone="error" message={failure} /> : null}
      </Card>
    </Screen>
  );
}
