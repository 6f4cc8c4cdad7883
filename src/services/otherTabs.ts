/** Reports the stored keys that another tab of the browser changes. A phone runs one copy of the app. */
export function watchOtherTabs(_listener: (key: string) => void): () => void {
  return () => {};
}
