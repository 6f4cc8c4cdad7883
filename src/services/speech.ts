import * as Speech from 'expo-speech';

import { i18n } from '@/i18n';

const UNHURRIED_RATE = 0.9;

/**
 * Reads the lines with the device's own voice, and gives back a way to stop. `onEnd` is called once, unless that way
 * was taken. Each line is an utterance of its own, since Android refuses one over 4,000 characters.
 */
export function speakLines(lines: readonly string[], onEnd: (outcome: 'done' | 'failed') => void): () => void {
  let reading = true;
  const stop = (): void => {
    if (!reading) return;
    reading = false;
    Speech.stop().catch(() => {});
  };
  const end = (outcome: 'done' | 'failed'): void => {
    if (!reading) return;
    stop();
    onEnd(outcome);
  };
  lines.forEach((line, index) =>
    Speech.speak(line, {
      language: i18n.language,
      rate: UNHURRIED_RATE,
      // iOS then lowers other sound, such as a radio, while the voice speaks.
      useApplicationAudioSession: false,
      onDone: () => (index === lines.length - 1 ? end('done') : undefined),
      onStopped: () => end('done'),
      onError: () => end('failed'),
    }),
  );
  return stop;
}
