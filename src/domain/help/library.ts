import type { HelpLibrary } from './article';
import { ACCOUNT_ARTICLES, SUBSCRIPTION_ARTICLES } from './articles/account';
import { HEALTH_ARTICLES } from './articles/health';
import { MEAL_ARTICLES } from './articles/meals';
import { PHONE_ARTICLES } from './articles/phone';
import { TRACKING_ARTICLES } from './articles/tracking';

/** The server answers from this and serves it. The app carries it too, for a first launch with no connection. */
export const HELP_LIBRARY: HelpLibrary = {
  shelves: [
    { title: 'Your meals', articles: MEAL_ARTICLES },
    { title: 'Keeping track', articles: TRACKING_ARTICLES },
    { title: 'The app on your phone', articles: PHONE_ARTICLES },
    { title: 'Your account', articles: ACCOUNT_ARTICLES },
    { title: 'Paying', articles: SUBSCRIPTION_ARTICLES },
    { title: 'Your health', articles: HEALTH_ARTICLES },
  ],
};
