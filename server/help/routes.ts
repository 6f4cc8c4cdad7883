import { helpLibrarySchema } from '@/domain/help/article';
import { HELP_LIBRARY } from '@/domain/help/library';

import type { Routes } from '../http/routes';
import { prepareMatcher } from './firstAnswer';

export const helpRoutes: Routes = async (api) => {
  prepareMatcher();
  api.get(
    '/help/articles',
    { config: { access: 'anyone' }, schema: { summary: 'The help articles', response: { 200: helpLibrarySchema } } },
    () => HELP_LIBRARY,
  );
};
