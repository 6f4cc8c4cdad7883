import { create } from 'zustand';

export interface Notice {
  message: string;
  undo?: () => void;
  shownAt: number;
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));
