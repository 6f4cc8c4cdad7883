import { create } from 'zustand';

/** What the system says of its network. */
export const useConnectionStore = create<{ online: boolean }>(() => ({ online: true }));
