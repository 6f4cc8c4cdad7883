import { readFileSync } from 'node:fs';

import { HELP_TOPICS, type HelpTopic } from '@/domain/help/topics';

import { serverFile } from '../paths';

/** `person` asks for a human. `other` is anything that no article covers. */
export type Intent = HelpTopic | 'person' | 'other';
export const INTENTS: readonly Intent[] = [...HELP_TOPICS, 'person', 'other'];

export interface Phrasing {
  intent: Intent;
  text: string;
}

export function readLines(file: string): string[] {
  const lines = readFileSync(serverFile(`help/${file}`), 'utf8').split('\n');
  return lines.map((line) => line.trim()).filter((line) => line && !line.startsWith('#'));
}

const readAs = (intent: Intent, file: string): Phrasing[] =>
  readLines(`phrasings/${file}.txt`).map((text) => ({ intent, text }));

export function readPhrasings(): Phrasing[] {
  return INTENTS.flatMap((intent) => readAs(intent, intent));
}

/** Adds emergencies that no rule could catch without many false alarms, and talk that only sounds like them. */
export function readUrgencyExamples(): Phrasing[] {
  return [...readPhrasings(), ...readAs('urgent', 'urgent-indirect'), ...readAs('other', 'small-talk')];
}
