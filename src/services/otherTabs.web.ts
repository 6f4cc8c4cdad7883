import type * as Native from './otherTabs';

export const watchOtherTabs: typeof Native.watchOtherTabs = (listener) => {
  const report = ({ key }: StorageEvent): void => {
    if (key !== null) listener(key);
  };
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
};
