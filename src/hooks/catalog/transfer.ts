import { useState } from 'react';

import { type ImportReport, LARGEST_CATALOG_FILE_MB, importReportSchema } from '@/domain/catalog/catalogFile';
import { EXAMPLE_FILE } from '@/domain/catalog/exampleFile';
import { t } from '@/i18n';
import { api, failureOf } from '@/services/api';
import { pickDocument } from '@/services/documents';
import { shareJsonFile } from '@/services/share';

import { failureMessage } from '../serverAction';
import { todayNow } from '../today';

const TRANSFER_TIMEOUT_MS = 180_000;

interface ChosenFile {
  name: string;
  bytes: ArrayBuffer;
}

export type ImportStep =
  | { state: 'idle' | 'busy' }
  | { state: 'checked'; file: ChosenFile; report: ImportReport }
  | { state: 'imported'; report: ImportReport }
  | { state: 'failed'; message: string; problems: string[] };

function refusedHere(message: string): ImportStep {
  return { state: 'failed', message, problems: [] };
}

async function sendFile(file: ChosenFile, dryRun: boolean): Promise<ImportStep> {
  try {
    const { data } = await api.post('/catalog/import', file.bytes, {
      params: { dry_run: dryRun },
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: TRANSFER_TIMEOUT_MS,
    });
    const report = importReportSchema.parse(data);
    return dryRun ? { state: 'checked', file, report } : { state: 'imported', report };
  } catch (error) {
    const problems = failureOf(error).problems?.map(({ message }) => message) ?? [];
    return { state: 'failed', message: failureMessage(error), problems };
  }
}

/** A chosen file is only checked. Nothing changes until the editor has seen what it would add and replace. */
export function useCatalogImport(): {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  confirm: () => Promise<void>;
} {
  const [step, setStep] = useState<ImportStep>({ state: 'idle' });

  async function pickAndCheck(): Promise<void> {
    const picked = await pickDocument();
    if (!picked) return;
    if ((picked.size ?? 0) > LARGEST_CATALOG_FILE_MB * 2 ** 20)
      return setStep(refusedHere(t('catalog.import.tooLarge', { most: LARGEST_CATALOG_FILE_MB })));
    setStep({ state: 'busy' });
    setStep(await sendFile({ name: picked.name, bytes: await picked.read() }, true));
  }

  return {
    step,
    chooseFile: () => pickAndCheck().catch(() => setStep(refusedHere(t('catalog.import.unreadable')))),
    async confirm() {
      if (step.state !== 'checked') return;
      setStep({ state: 'busy' });
      setStep(await sendFile(step.file, false));
    },
  };
}

export async function shareCatalogFile(): Promise<void> {
  const { data } = await api.get('/catalog/export', { timeout: TRANSFER_TIMEOUT_MS });
  await shareJsonFile(`catalog-${todayNow()}.json`, data);
}

export function shareExampleFile(): Promise<void> {
  return shareJsonFile('catalog-example.json', EXAMPLE_FILE);
}
