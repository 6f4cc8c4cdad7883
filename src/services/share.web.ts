import type * as Phone from './share';

export const shareText: typeof Phone.shareText = async (title, text) => {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
};

export const shareJsonFile: typeof Phone.shareJsonFile = async (name, content) => {
  const href = URL.createObjectURL(new Blob([JSON.stringify(content, null, 2)], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
};
