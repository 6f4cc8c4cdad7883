import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';

import { paragraphsOf, type Article } from './article';
import { plainWords } from './plainWords';

export const LONGEST_SEARCH = 200;
const MOST_FOUND = 6;
/** A match this much weaker than the best is noise. */
const WEAKEST_SHARE = 0.2;

const SKIPPED = new Set(
  plainWords(`a an the i im me my you your it its is are am was be do does did have has to of in on at for with and or
    but if that this there can cant could how what why where when not dont doesnt wont no want need get please app`),
);

const indexes = new WeakMap<readonly Article[], MiniSearch>();

function indexOf(articles: readonly Article[]): MiniSearch {
  const known = indexes.get(articles);
  if (known) return known;
  const index = new MiniSearch({
    fields: ['title', 'keywords', 'summary', 'body'],
    // "Log in" has nothing to do with logging food.
    tokenize: (text) => plainWords(text.replace(/\blog(ging|ged)? (in|on)\b/gi, 'login')),
    processTerm: (word) => (SKIPPED.has(word) ? null : stemmer(word)),
    searchOptions: { boost: { title: 4, keywords: 3, summary: 1.5 } },
  });
  index.addAll(articles.map((article, id) => ({ ...article, id, body: paragraphsOf(article).slice(1).join(' ') })));
  indexes.set(articles, index);
  return index;
}

/** Best first. Words may be unfinished or misspelled, and words that sound `urgent` put the emergency article on top. */
export function searchArticles(articles: readonly Article[], typed: string, urgent: boolean): Article[] {
  const index = indexOf(articles);
  const query = typed.slice(0, LONGEST_SEARCH);
  const hits = index.search(query, {
    prefix: (term, at, terms) => at === terms.length - 1 && term.length > 1,
    fuzzy: (term) => term.length > 3 && index.search(term, { fuzzy: false }).length === 0 && 0.3,
  });
  const found = hits.filter(({ score }) => score >= hits[0].score * WEAKEST_SHARE).map(({ id }) => articles[id]);
  const emergency = urgent ? articles.filter(({ topic }) => topic === 'urgent') : [];
  return [...new Set([...emergency, ...found])].slice(0, MOST_FOUND);
}
