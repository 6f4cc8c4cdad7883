import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { showNotice } from '@/hooks/undo';
import { t } from '@/i18n';
import { speakLines } from '@/services/speech';

interface Reading {
  subject: string;
  lines: readonly string[];
}

interface ReadAloud {
  reading: boolean;
  read: (lines: readonly string[]) => void;
  stop: () => void;
}

/** The voice stops when the subject (a day, a step) changes or the screen is left. */
export function useReadAloud(subject: string): ReadAloud {
  const [current, setCurrent] = useState<Reading>();
  const focused = useIsFocused();
  if (current && (current.subject !== subject || !focused)) setCurrent(undefined);

  useEffect(() => {
    if (!current) return undefined;
    return speakLines(current.lines, (outcome) => {
      setCurrent(undefined);
      if (outcome === 'failed') showNotice(t('meals.readAloud.failed'));
    });
  }, [current]);

  return {
    reading: current !== undefined,
    read: (lines) => setCurrent({ subject, lines }),
    stop: () => setCurrent(undefined),
  };
}
