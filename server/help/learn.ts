// Run after changing the phrasings or the word groups: npx tsx server/help/learn.ts
import { writeFileSync } from 'node:fs';

import { learnPhrasings } from './learning';

writeFileSync('src/domain/help/data/learned.json', `${JSON.stringify(learnPhrasings())}\n`);
