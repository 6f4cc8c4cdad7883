import type { DefineBackgroundWork } from './backgroundWork.types';

/** A browser runs nothing for a closed tab. */
export const defineBackgroundWork: DefineBackgroundWork = () => ({
  schedule: () => Promise.resolve(),
  cancel: () => Promise.resolve(),
});
