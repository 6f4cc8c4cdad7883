import { useEffect } from 'react';

import type { Article } from '@/domain/help/article';
import { refreshHelpLibrary, useHelpStore, type HelpShelves } from '@/stores/helpLibrary';

/** Never empty and never loading: the app carries a copy. */
export function useHelpLibrary(): HelpShelves {
  useEffect(() => void refreshHelpLibrary(), []);
  return { shelves: useHelpStore((state) => state.shelves), articles: useHelpStore((state) => state.articles) };
}

export function useArticle(topic: string | null | undefined): Article | undefined {
  return useHelpLibrary().articles.find((article) => article.topic === topic);
}
