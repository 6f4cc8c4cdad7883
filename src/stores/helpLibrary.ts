import Constants from 'expo-constants';
import { z } from 'zod';
import { create } from 'zustand';

import { loadDeviceValue, saveDeviceValue } from '@/db/deviceValues';
import { articlesOf, helpLibrarySchema, type Article, type HelpLibrary } from '@/domain/help/article';
import { HELP_LIBRARY } from '@/domain/help/library';
import { api } from '@/services/api';

const KEY = 'help-articles';
const FRESH_FOR_MS = 60 * 60_000;
const APP_VERSION = Constants.expoConfig?.version ?? '';

/** A copy saved before the app was updated may be older than the one that the app now carries. */
const savedSchema = z.object({ app_version: z.literal(APP_VERSION), library: helpLibrarySchema });

export interface HelpShelves {
  shelves: HelpLibrary['shelves'];
  articles: Article[];
}

const shelved = (library: HelpLibrary): HelpShelves => ({ ...library, articles: articlesOf(library) });

/** The server's articles as last fetched, or else those that came with the app. */
export const useHelpStore = create<HelpShelves & { askedAt: number }>(() => ({ ...shelved(HELP_LIBRARY), askedAt: 0 }));

export async function refreshHelpLibrary(): Promise<void> {
  if (Math.abs(Date.now() - useHelpStore.getState().askedAt) < FRESH_FOR_MS) return;
  useHelpStore.setState({ askedAt: Date.now() });
  const saved = await loadDeviceValue(KEY, savedSchema);
  if (saved) useHelpStore.setState(shelved(saved.library));
  try {
    const library = helpLibrarySchema.parse((await api.get('/help/articles')).data);
    useHelpStore.setState(shelved(library));
    await saveDeviceValue(KEY, { app_version: APP_VERSION, library });
  } catch {
    // The copy at hand stands, and the next visit asks again.
    useHelpStore.setState({ askedAt: 0 });
  }
}
