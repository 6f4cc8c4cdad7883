import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { writeRows } from '@/db/rows';
import type { RowChange } from '@/domain/sync/rowKinds';
import { t } from '@/i18n';
import { announce } from '@/services/screenReader';
import { useNoticeStore, type Notice } from '@/stores/notice';

import { useToday } from './today';

// A save that closes its screen shows its notice on the screen behind.
const CARRIED_OVER_MS = 1500;

export function useNotice(): Notice | null {
  return useNoticeStore((state) => state.notice);
}

export function showNotice(message: string, undo?: () => void): void {
  useNoticeStore.setState({ notice: { message, undo, shownAt: Date.now() } });
  announce(message);
}

/** `undo` is what `writeRows` gave back. */
export function offerUndo(message: string, undo: RowChange[]): void {
  showNotice(message, () => writeRows(undo));
}

export function dismissNotice(): void {
  useNoticeStore.setState({ notice: null });
}

export function takeUndo(): void {
  const undo = useNoticeStore.getState().notice?.undo;
  dismissNotice();
  undo?.();
  announce(t('common.undone'));
}

export function useNoticeEndsWithScreen(): void {
  const pathname = usePathname();
  const today = useToday();
  useEffect(() => {
    const { notice } = useNoticeStore.getState();
    if (notice && Date.now() - notice.shownAt > CARRIED_OVER_MS) dismissNotice();
  }, [pathname, today]);
}
